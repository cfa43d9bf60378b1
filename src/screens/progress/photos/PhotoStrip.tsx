import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { getSkinScanKey } from '@/store/scanRecords';
import type { PhotoScan } from '@/store/schemas/skinScan';
import { SCREEN_PADDING, SPACING } from '@/theme';

import { NextPhotoTile } from './NextPhotoTile';
import { TimelinePhoto } from './TimelinePhoto';

interface PhotoStripProps {
  /** Newest first. */
  scans: PhotoScan[];
  onEndReached(): void;
}

/** A tap opens a photo's scan. After Compare, two taps choose the photos to set side by side. */
export function PhotoStrip({ scans, onEndReached }: PhotoStripProps): ReactElement {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosenScan = scans.find(({ id }) => id === chosenId);

  function stopChoosing(): void {
    setIsChoosing(false);
    setChosenId(null);
  }

  function compareScans(first: PhotoScan, second: PhotoScan): void {
    stopChoosing();
    navigation.navigate('PhotoCompare', {
      first: getSkinScanKey(first),
      second: getSkinScanKey(second),
    });
  }

  function startComparison(): void {
    const [latest, previous, ...others] = scans;
    if (latest && previous && others.length === 0) compareScans(previous, latest);
    else setIsChoosing(true);
  }

  function handlePhotoPress(scan: PhotoScan): void {
    if (!isChoosing) navigation.navigate('SkinScanResult', getSkinScanKey(scan));
    else if (!chosenScan) setChosenId(scan.id);
    else if (chosenScan === scan) setChosenId(null);
    else compareScans(chosenScan, scan);
  }

  return (
    <>
      <FlatList
        horizontal
        data={scans}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={4}
        windowSize={5}
        onEndReached={onEndReached}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        ListFooterComponent={scans.length === 1 ? NextPhotoTile : null}
        renderItem={({ item }) => (
          <TimelinePhoto
            scan={item}
            isSelected={isChoosing ? item === chosenScan : undefined}
            onPress={() => handlePhotoPress(item)}
          />
        )}
      />
      {isChoosing && (
        <Notice
          tone="accent"
          icon="images-outline"
          message={chosenScan ? 'Now choose the second photo.' : 'Choose two photos to compare.'}
          action={{ label: 'Cancel', onPress: stopChoosing }}
        />
      )}
      {!isChoosing && scans.length > 1 && (
        <Button
          label="Compare two photos"
          variant="tinted"
          icon="git-compare-outline"
          onPress={startComparison}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  stripContent: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
});
