import { VIDEO_DIRECTORY } from '../../src/storage/files/mediaPaths';
import {
  EXAMPLE_VIDEOS,
  LONG_NAME_VIDEOS,
  type ExampleVideo,
} from './exampleLibrary/exampleVideos';
import { seedLibrary } from './exampleLibrary/seedLibrary';
import type { Scenario } from './Scenario';

function createLibraryScenario(examples: ExampleVideo[]): Scenario {
  return (services) => ({
    async openDatabase() {
      const connection = await services.openDatabase();
      await seedLibrary(services, connection, examples);
      return connection;
    },
  });
}

function isVideoPath(path: string): boolean {
  return path.startsWith(VIDEO_DIRECTORY);
}

/** Deletes nothing, so the videos are back after a reload without the scenario. */
const hideVideoFiles: Scenario = ({ fileStore }) => ({
  fileStore: {
    ...fileStore,
    getUri: (path) => fileStore.getUri(isVideoPath(path) ? `${path}.missing` : path),
    hasFile: async (path) => !isVideoPath(path) && fileStore.hasFile(path),
    listFiles: async (path) => (isVideoPath(path) ? [] : fileStore.listFiles(path)),
  },
});

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  'example-library': createLibraryScenario(EXAMPLE_VIDEOS),
  'long-names': createLibraryScenario(LONG_NAME_VIDEOS),
  'video-files-missing': hideVideoFiles,
};
