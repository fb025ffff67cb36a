import type { Catalogue } from '../Catalogue';

export const terms: Catalogue['settings']['terms'] = {
  title: 'Conditions',
  heading: 'Conditions d’utilisation',
  sections: {
    service: {
      title: 'Ce que fait Senkli',
      text: 'Senkli calcule une baisse de loyer possible à partir de vos données et des chiffres officiels, rédige les lettres et, si vous le commandez, les fait imprimer et poster. Vous agissez en votre propre nom. Senkli ne dépend d’aucune autorité et ne vous représente pas.',
    },
    advice: {
      title: 'Pas de conseil juridique',
      text: 'Le résultat est un calcul, pas une promesse. Le bailleur peut soulever des objections que Senkli ne connaît pas. Pour un conseil sur votre cas, adressez-vous à l’autorité de conciliation ou à une association de locataires.',
    },
    prices: {
      title: 'Prix',
      text: 'La vérification et l’alerte de taux sont gratuites. La demande coûte de {{minPrice}} à {{maxPrice}} selon votre économie, et chaque lettre suivante {{followUpPrice}}. Le recommandé coûte {{registeredPrice}} de plus. Vous voyez le total avant de payer. Il n’y a pas d’abonnement.',
    },
    refunds: {
      title: 'Annulation et remboursement',
      text: 'Vous pouvez annuler une lettre payée dans son dossier tant que l’imprimeur peut encore l’arrêter. Nous remboursons alors le prix entier. Si la lettre ne peut pas partir, ce remboursement est automatique. Une lettre postée n’est pas remboursée, même si elle revient ou si le bailleur refuse.',
    },
    responsibility: {
      title: 'Votre rôle',
      text: 'Vérifiez vos données et la lettre avant l’envoi. Chaque locataire signe personnellement. Le respect des délais reste votre responsabilité\u00a0: un rappel peut ne pas s’afficher et la poste peut avoir du retard.',
    },
    liability: {
      title: 'Responsabilité et droit',
      text: 'Nous répondons du dol et de la faute grave. Toute autre responsabilité est limitée au prix payé, dans la mesure où la loi le permet. Le droit suisse s’applique.',
    },
  },
  operator: 'Prestataire',
};
