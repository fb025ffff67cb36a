import type { NamedAddress } from '../../../../src/utils/address/addressSchema';
import type { Envelope } from '../../services/orders/PostalPartner';

const maxLengths = { name: 45, street: 40, number: 10, pobox: 45, city: 25 };

/** Cuts after the last whole word that fits, or inside the word if that would lose half the text. */
function shortenText(text: string, maxLength: number): string {
  const characters = [...text.normalize('NFC').trim()];
  if (characters.length <= maxLength) return characters.join('');
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength;
  return characters
    .slice(0, endIndex)
    .join('')
    .replace(/[\s,&/-]+$/, '');
}

function toMetaAddress({ name, careOf, street, houseNo, poBox, postcode, city }: NamedAddress) {
  // The metadata has no c/o field, and the carrier needs the name that is on the letterbox.
  const careOfSuffix = careOf && ` c/o ${shortenText(careOf, 22)}`;
  const nameLength = maxLengths.name - [...careOfSuffix].length;
  // Pingen takes either a street or a PO box. Swiss Post delivers to the box when there is one.
  const deliveryPoint = poBox
    ? { pobox: shortenText(poBox, maxLengths.pobox) }
    : {
        street: shortenText(street, maxLengths.street),
        ...(houseNo && { number: shortenText(houseNo, maxLengths.number) }),
      };
  return {
    name: shortenText(name, nameLength) + careOfSuffix,
    ...deliveryPoint,
    zip: postcode,
    city: shortenText(city, maxLengths.city),
    country: 'CH',
  };
}

/** Builds the `meta_data` of a registered letter within Pingen's limits. The PDF is unaffected. */
export function createMetaData({ recipientAddress, senderAddress }: Envelope) {
  return { recipient: toMetaAddress(recipientAddress), sender: toMetaAddress(senderAddress) };
}
