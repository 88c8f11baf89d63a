import type { Profile } from '@cavalletto/domain/people/types';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PersonRowProps extends Omit<ListRowProps, 'title'> {
  profile: Profile;
}

export function PersonRow({ profile, ...rowProps }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const { fullName, role, year, studentNumber, isActive } = profile;
  const details = compact([
    year ? t('common.year', { year }) : t(`common.roles.${role}`),
    studentNumber && t('people.studentNumber', { studentNumber }),
  ]);
  return (
    <ListRow
      title={fullName}
      subtitle={details.join(' · ')}
      leading={<Avatar fullName={fullName} />}
      trailing={!isActive && <Badge tone="neutral" label={t('people.account.deactivated')} />}
      {...rowProps}
    />
  );
}

interface SelectablePersonRowProps {
  profile: Profile;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectablePersonRow({
  profile,
  isSelected,
  onToggle,
}: SelectablePersonRowProps): ReactNode {
  return (
    <PersonRow
      profile={profile}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <Icon name="checkbox" size={24} color="primary" />
        ) : (
          <Icon name="square-outline" size={24} />
        )
      }
      onPress={onToggle}
    />
  );
}
