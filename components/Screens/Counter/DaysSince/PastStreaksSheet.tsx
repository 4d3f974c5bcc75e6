import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import type {ColourName} from '../../../../lib/Domain/appearance';
import type {Streak} from '../../../../lib/Domain/counter';
import {MAX_PAST_STREAKS} from '../../../../lib/Domain/limits';
import {formatShortDate} from '../../../../lib/Helpers/dateTimeHelper';
import {formatCount} from '../../../../lib/Helpers/numberHelper';
import {preventLineBreaks} from '../../../../lib/Helpers/textHelper';
import {IconTile, ListRow, Pill, Section, Sheet} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';

interface Props {
  streak: Streak;
  colour: ColourName;
  onClose(): void;
}

export function PastStreaksSheet({streak, colour, onClose}: Props) {
  const locale = useLocale();
  const nowMs = useNow();
  const {best, pastStreaks} = streak;
  const footnote =
    pastStreaks.length === MAX_PAST_STREAKS
      ? `Countalong keeps the last ${MAX_PAST_STREAKS} streaks.`
      : undefined;
  return (
    <Sheet isVisible title="Past streaks" onClose={onClose}>
      <Section footnote={footnote}>
        {pastStreaks.map(({startAt, endAt, days}, index) => (
          <ListRow
            key={index}
            leading={
              <IconTile
                icon={days === best ? faTrophy : faFire}
                colour={colour}
              />
            }
            label={formatCount(days, 'day', locale)}
            subtitle={[startAt, endAt]
              .map(date =>
                preventLineBreaks(formatShortDate(date, nowMs, locale)),
              )
              .join(' – ')}
            accessory={days === best && <Pill label="Longest" />}
            isStrong
          />
        ))}
      </Section>
    </Sheet>
  );
}
