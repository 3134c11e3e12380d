export { AdCard } from './components/ad-card';
export { SubscriptionSettingsGroup } from './components/subscription-settings-group';
export { useSubscription } from './hooks/use-subscription';
export { SubscriptionScreen } from './screens/subscription-screen';
