import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { Filing } from '../../utils/conciliation/filing';
import { listMissingPhotos } from '../../utils/conciliation/filingRules';
import { hyphenateAuthorityName } from '../../utils/conciliation/hyphenateAuthorityName';
import { getGroupPhotos } from '../../utils/conciliation/photos';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export type FilingStep = 'authority' | 'parties' | 'enclosures';

interface FilingStepsProps {
  filing: Filing;
  hasAnswer: boolean;
  onOpen: (step: FilingStep) => void;
}

const stepIcons = { authority: Scale, parties: Users, enclosures: Camera };

/** What the filing needs, each row with what is entered or what to do. */
export function FilingSteps({ filing, hasAnswer, onOpen }: FilingStepsProps) {
  const { t } = useTranslation();
  const { authority, landlord, phoneNumber, photos } = filing;
  const [missingGroup] = listMissingPhotos(filing);

  function describeAuthority() {
    if (!authority) return t('conciliation.steps.authorityMissing');
    return authority.isAddressConfirmed
      ? hyphenateAuthorityName(authority.address.name)
      : t('conciliation.steps.addressUnchecked');
  }

  function describeParties() {
    if (!landlord) return t('conciliation.steps.landlordMissing');
    return phoneNumber ? `${landlord.name}\n${phoneNumber}` : t('conciliation.steps.phoneMissing');
  }

  function describeEnclosures() {
    if (missingGroup) return t(`conciliation.steps.${missingGroup}Missing`);
    const photoCount = t('conciliation.steps.photoCount', { count: photos.length });
    const lacksAnswer = hasAnswer && getGroupPhotos(photos, 'answer').length === 0;
    return lacksAnswer ? t('conciliation.steps.answerMissing', { photos: photoCount }) : photoCount;
  }

  function renderStep(step: FilingStep, subtitle: string, isComplete: boolean) {
    return (
      <ListRow
        title={t(`conciliation.steps.${step}`)}
        subtitle={subtitle}
        icon={isComplete ? Check : stepIcons[step]}
        tone={isComplete ? 'success' : 'accent'}
        onPress={() => onOpen(step)}
      />
    );
  }

  return (
    <RowCard>
      {renderStep('authority', describeAuthority(), Boolean(authority?.isAddressConfirmed))}
      {renderStep('parties', describeParties(), Boolean(landlord && phoneNumber))}
      {renderStep('enclosures', describeEnclosures(), !missingGroup)}
    </RowCard>
  );
}
