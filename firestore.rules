rules_version = '2';

// The app has no sign-in and never talks to Firestore. Cloud Functions check the install token
// against each document's `ownerId` and write through the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
