import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModalSheet } from '../../../../components/modals';
import {
  Icon,
  ListCard,
  RowContent,
  ScalePressable,
} from '../../../../components/ui';
import {
  LANGUAGES,
  type LanguageSetting,
} from '../../../../constants/languages';

const LANGUAGE_SETTINGS: LanguageSetting[] = ['system', ...LANGUAGES];

interface LanguageSheetProps {
  selectedLanguage: LanguageSetting;
  onSelect: (language: LanguageSetting) => void;
  onClose: () => void;
}

export function LanguageSheet({
  selectedLanguage,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  const { t } = useTranslation('account');

  function renderOption(language: LanguageSetting): ReactElement {
    const isSelected = language === selectedLanguage;
    const label = t(`language.${language}`);

    return (
      <ScalePressable
        key={language}
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={label}
        onPress={() => onSelect(language)}
      >
        <RowContent
          title={label}
          trailing={
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'accent' : 'controlBorder'}
              size={22}
            />
          }
        />
      </ScalePressable>
    );
  }

  return (
    <ModalSheet title={t('language.title')} onClose={onClose}>
      <View role="radiogroup">
        <ListCard>{LANGUAGE_SETTINGS.map(renderOption)}</ListCard>
      </View>
    </ModalSheet>
  );
}
