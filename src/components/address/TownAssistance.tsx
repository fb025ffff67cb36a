import { useTranslation } from 'react-i18next';
import {
  findTownDoubt,
  listTownNames,
  type AddressFormValues,
} from '../../utils/address/addressForm';
import { Chip } from '../form/Chip';
import { ChoiceRow } from '../form/ChoiceList';
import { ChipRow } from '../wizard/ChipRow';

interface TownAssistanceProps {
  values: AddressFormValues;
  hasTownError: boolean;
  onChange: (values: AddressFormValues) => void;
}

/** Offers the postcode's towns, and lets the tenant insist on a town that the directory lacks. */
export function TownAssistance({ values, hasTownError, onChange }: TownAssistanceProps) {
  const { t } = useTranslation();
  const { city, isTownConfirmed } = values;
  const isDoubted = findTownDoubt(values) !== null;
  const isChoiceOpen = city === '' || (isDoubted && !isTownConfirmed);
  const townNames = isChoiceOpen ? listTownNames(values.postcode) : [];
  return (
    <>
      {townNames.length > 0 && (
        <ChipRow>
          {townNames.map((name) => (
            <Chip key={name} label={name} onPress={() => onChange({ ...values, city: name })} />
          ))}
        </ChipRow>
      )}
      {isDoubted && (hasTownError || isTownConfirmed) && (
        <ChoiceRow
          role="checkbox"
          label={t('wizard.address.confirmTown')}
          isChecked={isTownConfirmed}
          onPress={() => onChange({ ...values, isTownConfirmed: !isTownConfirmed })}
        />
      )}
    </>
  );
}
