import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RatedIngredient, Rating } from '@domain/contracts/rateIngredients';
import { findClashes } from '@domain/label/clashes';
import { getVerdict, groupByRating } from '@domain/label/verdict';
import { formatCount } from '@domain/text/phrases';
import type { LocalDate } from '@domain/time/localDate';

import { formatDate } from '@/copy/dates';
import { describeClash, RATING_COPY, VERDICT_COPY } from '@/copy/label';
import { useRegimen } from '@/hooks/useRegimen';
import { getRoutinePlans } from '@/store/profileStore';
import { SPACING } from '@/theme';

import { Badge } from '../Badge';
import { Section } from '../Heading';
import { ListGroup } from '../List';
import { Notice } from '../Notice';
import { Reveal } from '../Reveal';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { RatingCounts } from './RatingCounts';

const SECTIONS: readonly { rating: Rating; title: string }[] = [
  { rating: 'bad', title: 'May not suit you' },
  { rating: 'good', title: 'Good for your skin' },
  { rating: 'neutral', title: 'Everything else' },
];

/** Memoised, because typing the product's name renders the report again. */
const IngredientRow = memo(function IngredientRow({
  item: { name, rating, reason },
}: {
  item: RatedIngredient;
}): ReactElement {
  const { label } = RATING_COPY[rating];
  return (
    <Stack
      accessible
      accessibilityLabel={`${name}: ${label}. ${reason}`}
      gap="xs"
      style={styles.row}
    >
      <Row gap="md">
        <Stack isFlexible>
          <Text variant="bodyStrong">{name}</Text>
        </Stack>
        <Badge {...RATING_COPY[rating]} />
      </Row>
      <Text variant="small" color="textSecondary">
        {reason}
      </Text>
    </Stack>
  );
});

interface LabelReportProps {
  items: readonly RatedIngredient[];
  /** The name and date of a saved label. */
  saved?: { name: string; date: LocalDate };
  /** Shown above the counts. */
  notice?: ReactNode;
}

/** The content of a label's result, for a new rating and for a saved one. */
export function LabelReport({ items, saved, notice }: LabelReportProps): ReactElement {
  const clashes = findClashes(items, getRoutinePlans(useRegimen()));
  const { sentence, ...verdictBadge } = VERDICT_COPY[getVerdict(items, clashes)];
  const groups = groupByRating(items);
  return (
    <>
      <Stack gap="xl">
        <Stack gap="sm" align="flex-start">
          <Badge {...verdictBadge} />
          <Text role="heading" variant="title">
            {sentence}
          </Text>
          <Stack>
            {saved && <Text variant="bodyStrong">{saved.name}</Text>}
            <Text variant="callout" color="textSecondary">
              {formatCount(items.length, 'ingredient')}
              {saved && ` · ${formatDate(saved.date, 'long')}`}
            </Text>
          </Stack>
        </Stack>
        <Reveal>
          <Stack gap="md">
            {notice}
            <RatingCounts groups={groups} />
            {clashes.length > 0 && (
              <Notice
                tone="warning"
                icon="swap-horizontal"
                title="Clashes with your routine"
                message={clashes.map(describeClash).join('\n\n')}
              />
            )}
          </Stack>
        </Reveal>
      </Stack>
      {SECTIONS.filter(({ rating }) => groups[rating].length > 0).map(({ rating, title }) => (
        <Section key={rating} title={title}>
          <ListGroup>
            {groups[rating].map((item, index) => (
              <IngredientRow key={index} item={item} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        Ratings are for your skin profile. A list rarely says how much of an ingredient is inside,
        so try anything new on a small patch first.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
