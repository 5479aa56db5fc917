import type { ReactElement } from 'react';
import { termTexts } from '@/constants/texts/terms';
import { useBranches } from '@/lib/branches';
import { ALL, type Option } from '@/lib/filters';
import { useUser } from '@/lib/session';
import { useTexts } from '@/lib/texts';
import { SelectField } from '../inputs/SelectField';
import { MenuChip } from './MenuChip';

interface Props {
  /** A branch id, or undefined for all. */
  value: string | undefined;
  onChange(scope: string | undefined): void;
  /** As a labelled field, for a sheet or a form, rather than a chip. */
  asField?: boolean;
}

function useScopeOptions(): Option[] {
  const terms = useTexts(termTexts);
  const { branches } = useBranches();
  return [
    { value: ALL, label: terms.allBranches },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/** Nothing for a user who is limited to one branch. */
export function ScopePicker({ value = ALL, onChange, asField }: Props): ReactElement | null {
  const terms = useTexts(termTexts);
  const options = useScopeOptions();
  if (useUser().branchId) return null;
  const menu = {
    options,
    value,
    icon: 'storefront-outline',
    onChange: (scope: string) => onChange(scope === ALL ? undefined : scope),
  } as const;
  if (asField) return <SelectField {...menu} label={terms.branch} />;
  const label = options.find((option) => option.value === value)?.label ?? terms.branch;
  return <MenuChip {...menu} name={terms.branch} label={label} selected={value !== ALL} />;
}
