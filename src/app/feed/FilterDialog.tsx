import Rows3 from 'lucide-react-native/icons/rows-3';
import { useState } from 'react';

import { ShowHiddenSwitch } from '@/app/lock/ShowHiddenSwitch';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateTimeField';
import { Dialog } from '@/components/common/Dialog';
import { OptionList } from '@/components/common/Select';
import { useLocale } from '@/stores/locale';

import { KIND_OPTIONS, type FeedParams, type FeedView } from './feedParams';

const OPTIONS = [{ value: undefined, label: 'Everything', icon: Rows3 }, ...KIND_OPTIONS];

type FilterDialogProps = {
  view: FeedView;
  onChange: (params: FeedParams) => void;
  onClose: () => void;
};

export function FilterDialog({ view, onChange, onClose }: FilterDialogProps) {
  const { today } = useLocale();
  const [day, setDay] = useState(view.startDay ?? today);

  function applyParams(params: FeedParams) {
    onClose();
    onChange(params);
  }

  return (
    <Dialog
      title="Show in the feed"
      onClose={onClose}
      actions={
        <>
          <DateField label="Date" value={day} onChange={setDay} />
          <Button label="Jump to date" variant="primary" onPress={() => applyParams({ day })} />
        </>
      }
    >
      <OptionList
        label="Kind"
        options={OPTIONS}
        value={view.filter.kind}
        onChange={(kind) => applyParams({ kind })}
      />
      <ShowHiddenSwitch />
    </Dialog>
  );
}
