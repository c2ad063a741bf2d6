export const scan = {
  titles: {Scan: 'Scan', ItemCode: 'Item', CardSignIn: 'Membership card'},
  instructions: {
    card: 'Scan the QR code on your membership card.',
    any: 'Scan an item’s QR code, a book’s barcode, a membership card or an invitation.',
    cardSession:
      'Scan an item to borrow or return it, or scan the next person’s card.',
  },
  camera: {
    starting: 'Starting the camera',
    viewfinder: 'Camera view',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    useFront: 'Use front camera',
    useBack: 'Use back camera',
    openSettings: 'Open Settings',
    retry: 'Try the camera again',
    denied: {
      title: 'Camera access is off',
      phone:
        'Lendcrate needs the camera to read codes. Allow it in Settings, or type the code below.',
      browser:
        'Lendcrate needs the camera to read codes. Allow it in your browser’s site settings, or type the code below.',
    },
    unavailable: {
      title: 'No camera available',
      phone:
        'Another app may be using the camera. You can type the code below.',
      browser:
        'Scanning needs a free camera and a secure (https) address. You can type the code below.',
    },
  },
  typedCode: {
    label: 'Type a code',
    hint: 'It’s printed under the QR code. A USB scanner works here too.',
    submit: 'Use code',
  },
  typedIsbn: {
    label: 'Type the barcode number',
    hint: 'The book’s 10- or 13-character ISBN. A USB scanner works here too.',
    submit: 'Use number',
  },
  checking: 'Checking the code',
  refusals: {
    unknown: 'This isn’t a Lendcrate code, so it wasn’t opened.',
    productBarcode:
      'This isn’t a book’s ISBN. Use the barcode that starts with 978 or 979.',
    signInRequired:
      'Scan your membership card or sign in first, then scan the book.',
    groupRequired:
      'Book barcodes work inside a group. Scan the item’s QR code instead.',
    bookNotFound: 'This group has no book with ISBN {{isbn}}.',
    alreadySignedIn: 'You’re signed in with this card. Now scan an item.',
    invalidToken:
      'No card has this code. Check it, or ask an admin for a new card. If it’s an invitation, sign in with your email address first.',
    unknownToken: 'No card or invitation has this code. It may have expired.',
    serverRequired:
      'This phone has no server address yet. Scan the QR code itself, or go back and enter the address.',
    serverUnreachable:
      'No Lendcrate server answered at {{serverUrl}}. Check your connection and scan again.',
    otherServer:
      'This card is for {{serverUrl}}, and this device uses a different server.',
  },
  addBook: 'Add this book',
  switchToCard: {
    title: 'Switch to the card for {{name}}?',
    message:
      'You’re signed in as {{name}}. Using the card signs you out on this device.',
    confirm: 'Switch to card',
  },
  useServer: {
    title: 'Connect to this server?',
    message:
      'This code is for {{serverUrl}}. Connect only if you know that it’s your group’s address.',
    confirm: 'Connect',
  },
  cardFailed: 'Couldn’t sign in',
  scanAnotherCard: 'Scan another card',
  scanAnotherCode: 'Scan another code',
  pickedUp: 'Picked up: {{name}}',
  itemNotFound: {
    title: 'This item isn’t open to you',
    message:
      'Check the code. The item may have been removed, or it may be for its group’s members only.',
  },
  errors: {},
  fieldErrors: {},
};
