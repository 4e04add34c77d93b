import type { Day, LocalTime } from '@/core/time/days';

export type DateFieldProps = { label: string; value: Day | null; onChange: (day: Day) => void };

export type TimeFieldProps = {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
};
