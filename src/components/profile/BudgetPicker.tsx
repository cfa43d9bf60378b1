import type { ReactElement } from 'react';

import { BUDGET_LABELS } from '@domain/profile/labels';
import { BUDGETS, type Budget } from '@domain/profile/profile';

import { OptionList, type OptionDetails } from './OptionList';

const BUDGET_DETAILS: Record<Budget, OptionDetails> = {
  low: { icon: 'pricetag-outline', description: 'Under $15 a product' },
  mid: { icon: 'wallet-outline', description: '$15 to $35 a product' },
  high: { icon: 'diamond-outline', description: 'Over $35 a product' },
};

export function BudgetPicker(props: {
  value?: Budget;
  onChange(value: Budget): void;
}): ReactElement {
  return (
    <OptionList
      accessibilityLabel="Budget"
      values={BUDGETS}
      labels={BUDGET_LABELS}
      details={BUDGET_DETAILS}
      {...props}
    />
  );
}
