import { t } from '@lingui/core/macro';

import ChoicePills from '../../components/ui/choice-pills';

/** The choice between 'airtime' and 'data'. */
export default function BalanceKindPills({ value, onChange }) {
  const options = [
    { value: 'airtime', label: t`Airtime` },
    { value: 'data', label: t`Data` },
  ];
  return <ChoicePills justify="center" options={options} value={value} onChange={onChange} />;
}
