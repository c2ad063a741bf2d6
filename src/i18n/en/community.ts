export const community = {
  titles: {
    Notices: 'Notices',
    NoticeEditor: 'Notice',
    Support: 'Support',
    Messages: 'Messages',
  },
  images: {
    photo: 'Photo',
    add: 'Add photo',
    view: 'View photo {{number}}',
    remove: 'Remove photo {{number}}',
    uploading: 'Uploading photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    loadFailed:
      'This photo didn’t load. Check your connection and open it again.',
    tooLarge: 'This photo is too large. Choose one of up to {{maximum}} MB.',
    openSettings: 'Open settings',
    sources: {camera: 'Take a photo', library: 'Choose from your photos'},
    denied: {
      camera: 'No photo was added. To take one, let Lendcrate use your camera.',
      library:
        'No photo was added. To choose one, let Lendcrate see your photos.',
    },
    unavailable: {
      camera: 'The camera isn’t available. Choose from your photos instead.',
      library: 'Your photos couldn’t be opened. Try again.',
    },
  },
  posts: {
    you: 'You',
    deletedAccount: 'Deleted account',
    removed: 'Removed by admin',
  },
  reviews: {
    title: 'Reviews',
    count_one: '{{count}} review',
    count_other: '{{count}} reviews',
    empty:
      'No reviews yet. Members can review an item once they’ve borrowed it.',
    emptyForBorrower: 'No reviews yet. Tell the others how you found it.',
    write: 'Write a review',
    edit: 'Edit your review',
    rating: 'Your rating',
    ratingRequired: 'Choose how many stars to give.',
    stars_one: '{{count}} star',
    stars_other: '{{count}} stars',
    ratingValue: '{{rating}} out of {{maximum}} stars',
    text: 'Your review (optional)',
    save: 'Save review',
    saved: 'Review saved',
    otherGroup:
      'You wrote this review in another group. Saving moves it to this one.',
    deleteOwn: 'Delete your review',
    deleteOther: 'Delete review by {{name}}',
    deleteTitle: 'Delete this review?',
  },
  comments: {
    title: 'Comments',
    empty: 'No comments yet. Ask a question or leave a tip.',
    field: 'Add a comment',
    post: 'Post',
    deleteOwn: 'Delete your comment',
    deleteOther: 'Delete comment by {{name}}',
    deleteTitle: 'Delete this comment?',
  },
  deletion: {
    permanent: 'This can’t be undone.',
    byAdmin: 'Members will see that an admin removed it. This can’t be undone.',
  },
  messages: {
    field: 'Message',
    send: 'Send',
    showEarlier: 'Show earlier messages',
    emptyTitle: 'No messages yet',
    emptyForBorrower:
      'Ask about pickup or return here. Only you and the group’s admins see these messages.',
    emptyForAdmin:
      'Write to the borrower here. Only they and the group’s admins see these messages.',
  },
  notices: {
    pinned: 'Pinned',
    moreCount: '+{{count}} more',
    add: 'Post a notice',
    emptyTitle: 'No notices yet',
    emptyMessage:
      'Notices appear at the top of Home for everyone in the group.',
    pinNamed: 'Pin {{title}}',
    unpinNamed: 'Unpin {{title}}',
    editNamed: 'Edit {{title}}',
    deleteNamed: 'Delete {{title}}',
    deleteTitle: 'Delete this notice?',
    deleteMessage: '“{{title}}” will disappear for everyone in the group.',
    newTitle: 'New notice',
    editTitle: 'Edit notice',
    title: 'Title',
    body: 'Details (optional)',
    pin: 'Pin to the top',
    pinHint: 'A pinned notice stays above newer ones.',
    post: 'Post',
    posted: 'Notice posted',
  },
  support: {
    intro:
      'Having trouble with Lendcrate? Tell us what happened. For questions about an item or a loan, message your group’s admins from the reservation.',
    replyByEmail: 'We’ll reply to {{email}}.',
    noReplyAddress:
      'Your card has no email address. If you’d like a reply, say how we can reach you.',
    subject: 'Subject',
    body: 'What happened?',
    screenshot: 'Screenshot (optional)',
    send: 'Send',
    sentTitle: 'Your message was sent',
    sentMessage: 'Thank you for letting us know.',
  },
  errors: {
    review_requires_loan: 'You can review this once you’ve borrowed it.',
    review_removed: 'An admin removed your review, so it can’t be changed.',
    image_too_large:
      'This photo is too large. Choose one of up to {{maximum}} megapixels.',
    invalid_image:
      'This file isn’t a photo we can read. Choose a JPEG, PNG or WebP.',
  },
  fieldErrors: {
    invalid_isbn: 'This isn’t a valid ISBN. Check its 10 or 13 digits.',
    invalid_upload:
      'This photo is no longer available. Remove it and add it again.',
  },
};
