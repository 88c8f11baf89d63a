import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { IconTile } from '../ui/Tile';

/** Opens the menu of the office's bulk operations. */
export function PeopleToolsButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const tools = [
    { key: 'cohort', icon: 'school', openScreen: () => navigation.navigate('EnrolCohort') },
    { key: 'enrol', icon: 'library', openScreen: () => navigation.navigate('EnrolStudents') },
    {
      key: 'importPeople',
      icon: 'people',
      openScreen: () => navigation.navigate('Import', { kind: 'people' }),
    },
    {
      key: 'importEnrolments',
      icon: 'document-text',
      openScreen: () => navigation.navigate('Import', { kind: 'enrolments' }),
    },
  ] as const;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('people.tools.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('people.tools.title')} onClose={() => setIsOpen(false)}>
          <View>
            {tools.map(({ key, icon, openScreen }, index) => (
              <ListRow
                key={key}
                title={t(`people.tools.${key}.title`)}
                subtitle={t(`people.tools.${key}.description`)}
                leading={<IconTile icon={icon} colorIndex={index + 1} />}
                onPress={() => {
                  setIsOpen(false);
                  openScreen();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
