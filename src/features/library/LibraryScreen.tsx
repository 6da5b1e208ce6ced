import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useVideoListQuery } from '../../state/queries';
import { ButtonGroup } from '../../ui/buttons/ButtonGroup';
import { Screen } from '../../ui/layout/Screen';
import { useHasLargeText } from '../../ui/layout/useHasLargeText';
import { useIsLandscape } from '../../ui/layout/useIsLandscape';
import { LibraryAds } from './ads/LibraryAds';
import { LibraryGuide } from './guide/LibraryGuide';
import { useGuideActions } from './guide/useGuideActions';
import { ImportFailureSheet } from './import/ImportFailureSheet';
import { ImportProgressSheet } from './import/ImportProgressSheet';
import { PickerWaitOverlay } from './import/PickerWaitOverlay';
import { useVideoImport } from './import/useVideoImport';
import { LibraryHeader } from './LibraryHeader';
import { VideoList } from './list/VideoList';
import { useOpenVideo } from './useOpenVideo';

export function LibraryScreen(): ReactNode {
  const router = useRouter();
  const videosQuery = useVideoListQuery();
  const openVideo = useOpenVideo();
  const [importState, importFlow] = useVideoImport(openVideo);
  const [searchText, setSearchText] = useState('');
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();

  const videos = videosQuery.data;
  const isEmpty = videos?.length === 0;
  const hasVideos = videos !== undefined && !isEmpty;
  const isPicking = importState.status === 'picking';

  // An earlier search would hide the new video.
  if (importState.status === 'imported' && searchText !== '') setSearchText('');

  const importFromPicker = (): void => void importFlow.importFromPicker();
  const importSampleSong = (): void => void importFlow.importSampleSong();
  const openMoreApps = (): void => router.navigate('/more-apps');
  const guideActions = useGuideActions(importSampleSong, openMoreApps);
  // With large text, three fixed buttons would leave no room for the guide, so two scroll with it.
  const footerActions = [
    { label: 'Import', icon: Plus, onPress: importFromPicker },
    ...(isEmpty && !hasLargeText ? guideActions : []),
  ];

  return (
    <>
      <View aria-hidden={isPicking} style={styles.fill}>
        <Screen
          header={
            <LibraryHeader
              hasVideos={hasVideos}
              searchText={searchText}
              onChangeSearchText={setSearchText}
            />
          }
          footer={
            <>
              <LibraryAds />
              {videos !== undefined && (
                <ButtonGroup actions={footerActions} direction={isLandscape ? 'row' : 'column'} />
              )}
            </>
          }
        >
          {videos === undefined && (
            <QueryStatusView queries={[videosQuery]} subject="your library" />
          )}
          {isEmpty && (
            <LibraryGuide>{hasLargeText && <ButtonGroup actions={guideActions} />}</LibraryGuide>
          )}
          {hasVideos && (
            <VideoList
              videos={videos}
              searchText={searchText}
              onOpenVideo={openVideo}
              onOpenMoreApps={openMoreApps}
            />
          )}
        </Screen>
      </View>
      {isPicking && <PickerWaitOverlay onCancel={importFlow.resetState} />}
      <ImportProgressSheet
        progress={importState.status === 'importing' ? importState.progress : null}
        onCancel={importFlow.resetState}
      />
      <ImportFailureSheet
        failure={importState.status === 'failed' ? importState.failure : null}
        onChooseVideo={importFromPicker}
        onClose={importFlow.resetState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
