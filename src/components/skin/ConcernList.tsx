import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SkinAnalysis } from '@domain/contracts/analyzeSkin';

import {
  CONCERN_COPY,
  describeRegions,
  getRednessCaveat,
  listVisibleConcerns,
  SEVERITY_LABELS,
} from '@/copy/skinScan';
import { useRegimen } from '@/hooks/useRegimen';
import { SPACING } from '@/theme';

import { FaceMap } from '../artwork/FaceMap';
import { Badge } from '../Badge';
import { ListGroup, ListRow } from '../List';
import { Notice } from '../Notice';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export function ConcernList({ analysis }: { analysis: SkinAnalysis }): ReactElement {
  const concerns = listVisibleConcerns(analysis);
  const rednessCaveat = getRednessCaveat(analysis, useRegimen().profile.monkTone);
  return (
    <>
      <ListGroup>
        {concerns.map(({ type, severity, regions }) => (
          <Row key={type} gap="lg" style={styles.row}>
            <FaceMap regions={regions} size={84} />
            <Stack gap="xs" align="flex-start" isFlexible>
              <Badge
                label={SEVERITY_LABELS[severity] ?? ''}
                tone={severity === 1 ? 'accent' : 'warning'}
              />
              <Text variant="cardTitle">{CONCERN_COPY[type].title}</Text>
              <Text variant="small" color="textSecondary">
                {describeRegions(regions)}
              </Text>
            </Stack>
          </Row>
        ))}
        {concerns.length === 0 && (
          <ListRow
            icon="eye-outline"
            label="Nothing stands out in this photo"
            description="A scan sees only what the camera does."
          />
        )}
      </ListGroup>
      {rednessCaveat && <Notice message={rednessCaveat} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.lg } });
