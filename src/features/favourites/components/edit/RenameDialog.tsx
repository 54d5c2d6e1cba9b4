import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../../api/types';
import { ConfirmDialog } from '../../../../components/modals';
import { Chip, TextField } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { MAX_LABEL_LENGTH } from '../../constants';
import type { Favourite } from '../../types';
import { describeFavourite } from '../../utils/favouriteText';
import { getPlaceIcon } from '../../utils/placeIcons';

type OptionalIcon = Schemas['PlaceIcon'] | null;

const ICON_OPTIONS: OptionalIcon[] = ['home', 'work', null];

interface RenameDialogProps {
  favourite: Favourite;
  onSave: (update: Schemas['FavouriteUpdate']) => void;
  onCancel: () => void;
}

/** Edits the label of any favourite, and the icon of a place. */
export function RenameDialog({
  favourite,
  onSave,
  onCancel,
}: RenameDialogProps): ReactElement {
  const { t } = useTranslation('favourites');
  const place = favourite.kind === 'place' ? favourite : null;
  const { control, handleSubmit } = useForm({
    defaultValues: { label: favourite.label, icon: place?.icon ?? null },
  });
  const { field: iconField } = useController({ control, name: 'icon' });
  const { field: labelField, fieldState } = useController({
    control,
    name: 'label',
    rules: { validate: label => label.trim() !== '' || t('rename.required') },
  });

  const submitForm = handleSubmit(({ label, icon }) =>
    onSave({ label: label.trim(), ...(place && { icon }) }),
  );

  function getDefaultLabel(icon: OptionalIcon): string {
    return icon ? t(`rename.icons.${icon}`) : (place?.name ?? favourite.label);
  }

  /** A default label follows the icon. A label that the user typed stays. */
  function selectIcon(icon: OptionalIcon): void {
    if (labelField.value === getDefaultLabel(iconField.value)) {
      labelField.onChange(getDefaultLabel(icon));
    }
    iconField.onChange(icon);
  }

  return (
    <ConfirmDialog
      title={t('rename.title')}
      confirmLabel={t('rename.save')}
      onConfirm={submitForm}
      onCancel={onCancel}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        ref={labelField.ref}
        label={t('rename.label')}
        hint={describeFavourite(favourite)}
        value={labelField.value}
        errorMessage={fieldState.error?.message}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={labelField.onChange}
        onSubmitEditing={() => submitForm()}
      />
      {place && (
        <View
          role="radiogroup"
          accessibilityLabel={t('rename.icon')}
          style={styles.icons}
        >
          {ICON_OPTIONS.map(icon => (
            <Chip
              key={icon ?? 'other'}
              role="radio"
              icon={getPlaceIcon(icon)}
              label={t(`rename.icons.${icon ?? 'other'}`)}
              isSelected={icon === iconField.value}
              onPress={() => selectIcon(icon)}
            />
          ))}
        </View>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  icons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
