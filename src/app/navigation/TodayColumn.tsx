import { DayTotalLink } from '@/app/meals/DayTotalLink';
import { TodayPane } from '@/app/today/TodayPane';
import { useLocale } from '@/stores/locale';

export function TodayColumn() {
  const { today } = useLocale();
  return (
    <TodayPane>
      <DayTotalLink day={today} />
    </TodayPane>
  );
}
