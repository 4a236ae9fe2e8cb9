rules_version = '2';

// The app reaches data only through the `api` function, which takes the uid from the ID token.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
