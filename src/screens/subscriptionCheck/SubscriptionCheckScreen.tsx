export function SubscriptionCheckScreen(): null {
  return null;
}
