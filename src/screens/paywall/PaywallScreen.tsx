import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { hasAvailableTrial, type Offer, type Plan } from '@domain/entitlement/offers';
import { getWallClock } from '@domain/time/zonedTime';

import { useOffers, usePurchase } from '@/api/usePurchase';
import { useRestorePurchases } from '@/api/useRestorePurchases';
import { Button } from '@/components/Button';
import { Section } from '@/components/Heading';
import { ListGroup, ListRow } from '@/components/List';
import { NavigationBar } from '@/components/NavigationBar';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { BILLING_MESSAGES } from '@/copy/billing';
import { getErrorCode } from '@/copy/errors';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useIsPro } from '@/hooks/useProAccess';
import type { ScreenProps } from '@/navigation/routes';
import { useNow } from '@/providers/NowProvider';

import { BENEFITS, HEADLINES } from './features';
import { OffersUnavailable, type UnavailableReason } from './OffersUnavailable';
import { describeRenewal } from './offerText';
import { PaywallHero } from './PaywallHero';
import { PaywallLinks } from './PaywallLinks';
import { PlanOptions } from './PlanOptions';
import { ProUnlockedPage, PurchasePendingPage } from './PurchaseResult';
import { TrialTimeline } from './TrialTimeline';

function getUnavailableReason(offers: UseQueryResult<Offer[]>): UnavailableReason {
  if (offers.isFetching) return 'loading';
  if (!offers.isError) return 'noStore';
  return getErrorCode(offers.error) === 'offline' ? 'offline' : 'failed';
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { feature } = route.params;
  const offers = useOffers();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const isPro = useIsPro();
  const isShortWindow = useIsShortWindow();
  const purchaseDate = getWallClock(useNow()).date;
  const [plan, setPlan] = useState<Plan>('annual');
  const offer = offers.data?.find((candidate) => candidate.plan === plan) ?? offers.data?.[0];
  const outcome = purchase.data ?? restore.data;
  const isBusy = purchase.isPending || restore.isPending;

  if (isPro || outcome === 'purchased') return <ProUnlockedPage isRestored={!restore.isIdle} />;
  if (outcome === 'pending') return <PurchasePendingPage />;

  function startPurchase(selectedPlan: Plan): void {
    restore.reset();
    purchase.mutate(selectedPlan);
  }

  function startRestore(): void {
    purchase.reset();
    restore.mutate();
  }

  const actionsWithoutOffer: Record<UnavailableReason, ReactElement> = {
    loading: <Button label="Loading plans" isDisabled onPress={() => undefined} />,
    offline: <Button label="Try again" variant="ink" onPress={() => void offers.refetch()} />,
    failed: <Button label="Try again" variant="ink" onPress={() => void offers.refetch()} />,
    noStore: <Button label="Continue with free" variant="ink" onPress={navigation.goBack} />,
  };

  const footer = (
    <Stack>
      <Stack gap="sm">
        {outcome && (
          <Notice
            tone={outcome === 'failed' ? 'danger' : 'neutral'}
            message={BILLING_MESSAGES[outcome]}
          />
        )}
        {offer ? (
          <>
            <Button
              label={hasAvailableTrial(offer) ? 'Start free trial' : 'Subscribe'}
              isLoading={purchase.isPending}
              isBusy={isBusy}
              onPress={() => startPurchase(offer.plan)}
            />
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.35}
            >
              {describeRenewal(offer, purchaseDate)}
            </Text>
          </>
        ) : (
          actionsWithoutOffer[getUnavailableReason(offers)]
        )}
      </Stack>
      <PaywallLinks isRestoring={restore.isPending} isBusy={isBusy} onRestore={startRestore} />
    </Stack>
  );

  const headline = (
    <Text role="heading" variant={isShortWindow ? 'cardTitle' : 'title'} align="center">
      {HEADLINES[feature]}
    </Text>
  );
  const header = (
    <NavigationBar exit="close">
      {isShortWindow ? (
        headline
      ) : (
        <Text variant="label" color="accentText" align="center">
          Basin Pro
        </Text>
      )}
    </NavigationBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <Stack gap={isShortWindow ? 'md' : 'lg'}>
        {!isShortWindow && headline}
        <PaywallHero feature={feature} />
        {offer && offers.data ? (
          <PlanOptions
            offers={offers.data}
            selectedPlan={offer.plan}
            isDisabled={isBusy}
            onSelect={setPlan}
          />
        ) : (
          <OffersUnavailable reason={getUnavailableReason(offers)} />
        )}
        {offer && hasAvailableTrial(offer) && (
          <TrialTimeline offer={offer} purchaseDate={purchaseDate} />
        )}
        {offer && offer.trialDays > 0 && !offer.isTrialEligible && (
          <Notice message="This store account has already used the free trial, so billing starts today." />
        )}
      </Stack>
      <Section title="Everything in Pro">
        <ListGroup>
          {Object.values(BENEFITS).map(({ icon, name, description }) => (
            <ListRow key={name} icon={icon} label={name} description={description} />
          ))}
        </ListGroup>
        <Text variant="small" color="textSecondary" align="center">
          Your core routine, streak and check-ins stay free.
        </Text>
      </Section>
    </Screen>
  );
}
