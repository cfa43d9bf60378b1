import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATINGS, type RatedIngredient, type Rating } from '@domain/contracts/rateIngredients';

import { RATING_COPY } from '@/copy/label';
import { RADIUS, useTheme, type ColorName } from '@/theme';

import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const RATING_COLORS: Record<Rating, ColorName> = {
  good: 'success',
  neutral: 'borderStrong',
  bad: 'danger',
};

/** The number of ingredients with each rating, above a bar that shows their shares. */
export function RatingCounts({
  groups,
}: {
  groups: Record<Rating, RatedIngredient[]>;
}): ReactElement {
  const { colors } = useTheme();
  const counts = RATINGS.map((rating) => ({
    rating,
    count: groups[rating].length,
    backgroundColor: colors[RATING_COLORS[rating]],
  }));
  return (
    <Card
      accessible
      accessibilityLabel={counts.map(({ rating, count }) => `${count} ${rating}`).join(', ')}
    >
      <Row justify="space-around">
        {counts.map(({ rating, count, backgroundColor }) => (
          <Stack key={rating} align="center">
            <Text variant="title">{count}</Text>
            <Row gap="xs">
              <View style={[styles.dot, { backgroundColor }]} />
              <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
                {RATING_COPY[rating].label}
              </Text>
            </Row>
          </Stack>
        ))}
      </Row>
      <Row gap="xs">
        {counts.map(
          ({ rating, count, backgroundColor }) =>
            count > 0 && (
              <View key={rating} style={[styles.dot, { flexGrow: count, backgroundColor }]} />
            ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: RADIUS.pill } });
