import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useStore} from 'zustand';
import type {InvitePreview} from '../../../lib/Domain/callables';
import {COUNTER_TYPE_LABELS} from '../../../lib/Helpers/counterSummaryHelper';
import {
  describeRoleAbility,
  ROLE_LABELS,
} from '../../../lib/Helpers/memberHelper';
import {
  Avatar,
  Card,
  CounterCard,
  EmptyState,
  ListRow,
  Notice,
  Pill,
} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useCountdownNow} from '../../Hooks/useNow';

interface Props {
  preview: InvitePreview;
}

export function InviteDetails({preview}: Props) {
  const {settings, scheduledAt, role, ownerName, isMember} = preview;
  const locale = useLocale();
  const nowMs = useCountdownNow(
    settings.type === 'countdown' ? settings : null,
  );
  const displayName = useStore(
    useAppContext().stores.identity,
    state => state.displayName,
  );

  return (
    <>
      <EmptyState
        artwork={<Avatar id={ownerName} name={ownerName} size={64} />}
        title={
          isMember ? "You're already a member" : `${ownerName} invited you`
        }
        message={
          isMember
            ? 'This counter is in your list.'
            : `You'll be able to ${describeRoleAbility(settings.type, role)}.`
        }
      />
      <CounterCard
        settings={{...settings, scheduledAt}}
        value={preview.value}
        overline={COUNTER_TYPE_LABELS[settings.type]}
        nowMs={nowMs}
        locale={locale}
      />
      {preview.isFull && (
        <Notice
          tone="warning"
          title="This counter is full"
          message={`Your invite will work once ${ownerName} makes room or gets Pro.`}
        />
      )}
      {!isMember && (
        <Card>
          <ListRow
            icon={role === 'editor' ? faPen : faEye}
            label="You join as"
            trailing={<Pill label={ROLE_LABELS[role]} />}
          />
          <ListRow
            icon={faUser}
            label="Others see you as"
            value={displayName ?? undefined}
          />
        </Card>
      )}
    </>
  );
}
