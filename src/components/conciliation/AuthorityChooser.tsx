import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Address } from '../../utils/address/addressSchema';
import { formatAddressLines } from '../../utils/address/formatAddress';
import {
  findAuthorities,
  getCantonAuthorities,
  listServedMunicipalities,
  type Authority,
} from '../../utils/conciliation/authorities';
import { cantonNames } from '../../utils/conciliation/cantons';
import { hyphenateAuthorityName } from '../../utils/conciliation/hyphenateAuthorityName';
import { SelectField } from '../form/SelectField';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface AuthorityChooserProps {
  rentalAddress: Address;
  onChoose: (authority: Authority) => void;
}

/** The offices that can be competent for `rentalAddress`, then the others of any canton. */
export function AuthorityChooser({ rentalAddress, onChoose }: AuthorityChooserProps) {
  const { t } = useTranslation();
  const candidates = findAuthorities(rentalAddress);
  const [canton, setCanton] = useState(candidates[0]?.canton ?? null);
  const others = getCantonAuthorities(canton ?? '').filter(
    (authority) => !candidates.includes(authority),
  );

  function describeAuthority(authority: Authority) {
    const address = formatAddressLines(authority.address).join(', ');
    const municipalities = listServedMunicipalities(authority, rentalAddress).join(', ');
    return municipalities
      ? `${t('conciliation.authority.serves', { municipalities })}\n${address}`
      : address;
  }

  function renderList(authorities: Authority[]) {
    if (authorities.length === 0) return null;
    return (
      <RowCard>
        {authorities.map((authority) => (
          <ListRow
            key={authority.id}
            title={hyphenateAuthorityName(authority.address.name)}
            subtitle={describeAuthority(authority)}
            onPress={() => onChoose(authority)}
          />
        ))}
      </RowCard>
    );
  }

  return (
    <>
      {candidates.length === 0 && (
        <Notice tone="accent" text={t('conciliation.authority.notFound')} />
      )}
      {candidates.length > 1 && (
        <AppText variant="secondary" color="textSecondary">
          {t('conciliation.authority.unsure')}
        </AppText>
      )}
      {candidates.length > 0 && (
        <AppText role="heading" weight="semibold">
          {t('conciliation.authority.suggested')}
        </AppText>
      )}
      {renderList(candidates)}
      <SelectField
        label={t(
          candidates.length > 0 ? 'conciliation.authority.others' : 'conciliation.authority.canton',
        )}
        options={Object.entries(cantonNames).map(([value, label]) => ({ value, label }))}
        value={canton}
        onChange={setCanton}
      />
      {renderList(others)}
    </>
  );
}
