import { t } from '@lingui/core/macro';
import Tv from 'lucide-react-native/icons/tv';
import { StyleSheet } from 'react-native';

import { getEcardProductsQuery } from '../../../api/queries/content';
import ConnectionNotice from '../../../components/connection-notice';
import QueryContent from '../../../components/query-content';
import ScreenLayout from '../../../components/ui/screen-layout';
import SectionTitle from '../../../components/ui/section-title';
import SurfaceCard from '../../../components/ui/surface-card';
import { useQuery } from '../../../hooks/use-query';
import CardCarousel from '../card-carousel';
import CardSkeleton from '../card-skeleton';
import EcardTile from '../ecards/ecard-tile';
import PlanCard from './plan-card';
import RestoreButton from './restore-button';
import SubscriptionRow from './subscription-row';
import { useTvPlans, useTvSubscriptions } from './use-billing';

export default function TvScreen({ navigation }) {
  const plans = useTvPlans();
  const subscriptions = useTvSubscriptions();
  const streamingCards = useQuery(getEcardProductsQuery('streaming'));
  const queries = [subscriptions, plans, streamingCards];
  const refreshQueries = () => Promise.all(queries.map((query) => query.refresh()));
  const openPlan = (plan) => navigation.navigate('TvPlan', { plan });

  function renderSubscription(subscription) {
    const plan = plans.data?.find(({ id }) => id === subscription.planId);
    return (
      <SubscriptionRow
        key={subscription.id}
        subscription={subscription}
        onRenew={plan && (() => openPlan(plan))}
      />
    );
  }

  function renderPlans(category, title) {
    return (
      <CardCarousel
        title={title}
        items={plans.data.filter((plan) => plan.category === category)}
        renderCard={(plan) => <PlanCard key={plan.id} plan={plan} onPress={() => openPlan(plan)} />}
      />
    );
  }

  const empty = {
    icon: Tv,
    title: t`No plans on sale for now`,
    action: { label: t`Try again`, onPress: plans.refresh },
  };
  return (
    <ScreenLayout title={t`TV & VOD`} onRefresh={refreshQueries}>
      {plans.data && <ConnectionNotice queries={queries} />}
      {subscriptions.data?.length > 0 && (
        <>
          <SectionTitle title={t`My subscriptions`} />
          <SurfaceCard isList>{subscriptions.data.map(renderSubscription)}</SurfaceCard>
        </>
      )}
      <QueryContent
        query={plans}
        skeleton={<CardSkeleton rowCount={2} imageHeight={180} />}
        empty={empty}
      >
        {() => (
          <>
            {renderPlans('tv', t`Live TV`)}
            {renderPlans('vod', t`Films and series on demand`)}
          </>
        )}
      </QueryContent>
      <CardCarousel
        title={t`Streaming e-cards`}
        items={streamingCards.data}
        renderCard={(product) => (
          <EcardTile key={product.id} product={product} style={styles.ecard} />
        )}
      />
      {plans.data && <RestoreButton onRestore={subscriptions.refresh} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ ecard: { width: 158 } });
