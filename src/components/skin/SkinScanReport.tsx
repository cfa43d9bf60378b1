import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '@/copy/dates';
import { listVisibleConcerns, summarizeAnalysis } from '@/copy/skinScan';
import { usePreviousSkinScan } from '@/hooks/useSkinScan';
import { hasProgressPhoto, type FinishedScan } from '@/store/schemas/skinScan';

import { FaceMap } from '../artwork/FaceMap';
import { PhotoFrame } from '../camera/PhotoFrame';
import { Card } from '../Card';
import { ScreenHeading, Section } from '../Heading';
import { Icon } from '../Icon';
import { ListGroup, ListRow } from '../List';
import { Reveal } from '../Reveal';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ConcernList } from './ConcernList';
import { OverallScoreCard } from './OverallScoreCard';
import { ProgressPhoto } from './ProgressPhoto';
import { SubScoreList } from './SubScoreList';

const PICTURE_WIDTH = 104;

interface SkinScanReportProps {
  scan: FinishedScan;
  /** The temporary photo of a scan that has just finished. */
  photoUri?: string;
  /** Shown under the overall score. */
  photoControl: ReactNode;
}

function ScanPicture({ scan, photoUri }: Omit<SkinScanReportProps, 'photoControl'>): ReactElement {
  if (photoUri) {
    return <PhotoFrame uri={photoUri} accessibilityLabel="Your photo" style={styles.picture} />;
  }
  if (hasProgressPhoto(scan)) return <ProgressPhoto scan={scan} style={styles.picture} />;
  const [mainConcern] = listVisibleConcerns(scan.analysis);
  return <FaceMap regions={mainConcern?.regions ?? []} size={PICTURE_WIDTH} />;
}

/** The content of a skin scan's result, for a new scan and for one opened from the history. */
export function SkinScanReport({
  scan,
  photoUri,
  photoControl,
}: SkinScanReportProps): ReactElement {
  const navigation = useNavigation();
  const previousScan = usePreviousSkinScan(scan);
  const { analysis } = scan;
  return (
    <>
      <Stack gap="xl">
        <ScreenHeading label={formatDate(scan.date, 'long')} title={summarizeAnalysis(analysis)} />
        <Reveal>
          <Stack gap="md">
            <OverallScoreCard
              scan={scan}
              previousScan={previousScan}
              picture={<ScanPicture scan={scan} photoUri={photoUri} />}
            />
            {photoControl}
          </Stack>
        </Reveal>
      </Stack>
      <Reveal index={1}>
        <Section title="Your four scores">
          <SubScoreList scores={analysis} previousScores={previousScan?.analysis} />
        </Section>
      </Reveal>
      <Section title="What stands out">
        <ConcernList analysis={analysis} />
      </Section>
      <Section title="What to do">
        {analysis.recommendations.length > 0 && (
          <Card variant="flat">
            {analysis.recommendations.map((recommendation) => (
              <Row key={recommendation} gap="md" align="flex-start">
                <Icon name="arrow-forward-circle" size={22} color="accentText" />
                <Stack isFlexible>
                  <Text variant="callout">{recommendation}</Text>
                </Stack>
              </Row>
            ))}
          </Card>
        )}
        <ListGroup>
          <ListRow
            icon="help-circle-outline"
            label="How scores work"
            description="The method and its limits"
            onPress={() => navigation.navigate('ScoreMethod')}
          />
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_WIDTH } });
