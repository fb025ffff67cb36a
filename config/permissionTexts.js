/** The reasons that iOS shows in its permission prompts. Android shows only its own text. */
const permissionTexts = {
  de: {
    NSCameraUsageDescription:
      'Mit der Kamera fotografieren Sie Ihren Mietvertrag als Beilage zum Schlichtungsgesuch.',
    NSPhotoLibraryUsageDescription:
      'Aus Ihren Fotos wählen Sie Bilder Ihres Mietvertrags als Beilage zum Schlichtungsgesuch.',
  },
  fr: {
    NSCameraUsageDescription:
      'L’appareil photo vous sert à photographier votre bail pour le joindre à la requête de conciliation.',
    NSPhotoLibraryUsageDescription:
      'Vous choisissez dans vos photos les images de votre bail à joindre à la requête de conciliation.',
  },
  it: {
    NSCameraUsageDescription:
      'Con la fotocamera fotografa il contratto di locazione da allegare all’istanza di conciliazione.',
    NSPhotoLibraryUsageDescription:
      'Tra le sue foto sceglie le immagini del contratto di locazione da allegare all’istanza di conciliazione.',
  },
  en: {
    NSCameraUsageDescription:
      'You use the camera to photograph your lease and enclose it with the conciliation request.',
    NSPhotoLibraryUsageDescription:
      'You choose pictures of your lease to enclose with the conciliation request.',
  },
};

module.exports = { permissionTexts };
