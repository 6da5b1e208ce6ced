import { useRouter } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryStatusView } from '../../components/QueryStatusView';
import { useVideoListQuery } from '../../state/queries';
import { Button, type ButtonProps } from '../../ui/Button';
import { ButtonGroup } from '../../ui/ButtonGroup';
import { Screen } from '../../ui/Screen';
import { useIsLandscape } from '../../ui/useIsLandscape';
import { LibraryAds } from './ads/LibraryAds';
import { LibraryGuide } from './guide/LibraryGuide';
import { ImportFailureSheet } from './import/ImportFailureSheet';
import { ImportProgressSheet } from './import/ImportProgressSheet';
import { PickerWaitOverlay } from './import/PickerWaitOverlay';
import { useVideoImport } from './import/useVideoImport';
import { LibraryHeader } from './LibraryHeader';
import { VideoList } from './list/VideoList';
import { useOpenVideo } from './useOpenVideo';

/** At normal text size, a lower window has no room for the guide above three buttons. */
const MIN_TALL_WINDOW_HEIGHT_PT = 700;

export function LibraryScreen(): ReactNode {
  const router = useRouter();
  const videosQuery = useVideoListQuery();
  const openVideo = useOpenVideo();
  const [importState, importFlow] = useVideoImport(openVideo);
  const [searchText, setSearchText] = useState('');
  const { height, fontScale } = useWindowDimensions();
  const isLandscape = useIsLandscape();

  const videos = videosQuery.data;
  const isEmpty = videos?.length === 0;
  const hasVideos = videos !== undefined && !isEmpty;
  const isPicking = importState.status === 'picking';
  const isTallWindow = height >= MIN_TALL_WINDOW_HEIGHT_PT * fontScale;

  // An earlier search would hide the new video.
  if (importState.status === 'imported' && searchText !== '') setSearchText('');

  const openMoreApps = (): void => router.navigate('/more-apps');
  const moreAppsButton = (
    <Button label="More apps" variant="quiet" icon={LayoutGrid} onPress={openMoreApps} />
  );
  const importActions: ButtonProps[] = [
    { label: 'Import', icon: Plus, onPress: importFlow.importFromPicker },
    ...(isEmpty ? [{ label: 'Try the sample song', onPress: importFlow.importSampleSong }] : []),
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
              <ButtonGroup actions={importActions} direction={isLandscape ? 'row' : 'column'} />
              {isEmpty && isTallWindow && moreAppsButton}
            </>
          }
        >
          {videos === undefined && (
            <QueryStatusView queries={[videosQuery]} subject="your library" />
          )}
          {isEmpty && <LibraryGuide>{!isTallWindow && moreAppsButton}</LibraryGuide>}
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
        onChooseVideo={importFlow.importFromPicker}
        onClose={importFlow.resetState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
