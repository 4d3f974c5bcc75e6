import {faBorderAll} from '@fortawesome/free-solid-svg-icons/faBorderAll';
import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCode} from '@fortawesome/free-solid-svg-icons/faCode';
import {faInfinity} from '@fortawesome/free-solid-svg-icons/faInfinity';
import {faUserGroup} from '@fortawesome/free-solid-svg-icons/faUserGroup';
import {
  FREE_COUNTER_LIMIT,
  FREE_HISTORY_DAYS,
  FREE_MEMBER_LIMIT,
} from '../../../lib/Domain/limits';
import {FeatureRow} from '../../Controls';

interface Props {
  isPro: boolean;
}

export function ProBenefits({isPro}: Props) {
  return (
    <>
      <FeatureRow
        icon={faInfinity}
        title="Unlimited counters"
        description={
          isPro
            ? 'Make as many as you like.'
            : `Free has ${FREE_COUNTER_LIMIT}.`
        }
      />
      <FeatureRow
        icon={faUserGroup}
        title="Unlimited members"
        description={
          isPro
            ? 'Invite everyone.'
            : `Free has ${FREE_MEMBER_LIMIT} on each counter.`
        }
      />
      <FeatureRow
        icon={faBorderAll}
        title="Widgets"
        description="Count from your home screen."
      />
      <FeatureRow
        icon={faCode}
        title="API and shortcuts"
        description="Change counters from anywhere."
      />
      <FeatureRow
        icon={faClockRotateLeft}
        title="Full history"
        description={
          isPro
            ? 'Every change, back to the first.'
            : `Free shows the last ${FREE_HISTORY_DAYS} days.`
        }
      />
    </>
  );
}
