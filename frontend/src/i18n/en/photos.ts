export const photos = {
  field: {
    title: 'Add a photo of your product',
    selected: 'Your photo',
    remove: 'Remove photo',
    sources: { camera: 'Camera', library: 'Gallery' },
    tips: {
      background: 'Use a plain background in another colour.',
      light: 'Shoot in daylight, without flash.',
      framing: 'Get close, with the whole product in view.',
    },
    cameraDeniedTitle: 'Camera access is off',
    cameraDenied:
      'Shelfgrade needs the camera to photograph your product. Allow it in your phone’s settings, or choose a photo from your gallery.',
  },
  studio: {
    intro: 'We cut your product out and centre it on pure white, ready to be your main image.',
    start: 'Make main image',
    progress: 'Cutting out your product…',
    before: 'Before',
    after: 'After',
  },
  listing: {
    start: 'Write listing',
    progress: 'Making your listing…',
    stages: {
      cutOut: 'Cutting out the product',
      text: 'Writing and checking the text',
      images: 'Making the images',
    },
    ready: 'Your listing for {{domain}}',
    scoreNote: 'Scored on text and images. A new listing has no reviews yet.',
    wordingUnchecked:
      'Our wording rules don’t cover this language, so read the text for claims yourself.',
    findings: 'What would raise the score',
    openEditor: 'Open in editor',
  },
  facts: {
    title: 'Facts (optional)',
    explanation: 'We write only what the photo shows and what you tell us.',
    clear: 'Clear',
    names: {
      brand: 'Brand',
      material: 'Material',
      size: 'Size',
      details: 'Other details',
      contents: 'What’s in the box',
      care: 'Care',
      compatibility: 'Compatibility',
      power: 'Power supply',
      ingredients: 'Ingredients',
      ageRange: 'Age range',
    },
    examples: {
      brand: 'As registered with Amazon',
      material: 'For example, stainless steel',
      size: 'For example, 750 ml',
      details: 'Care, what’s in the box, who it’s for',
    },
    missing: 'What the photo can’t tell us',
    add: 'Add facts',
    rewrite: 'Write again',
  },
  roles: { main: 'Main image', closeUp: 'Close-up', feature: 'Benefits' },
  checks: {
    title: 'Main image checks',
    passed: 'Passed',
    failed: 'Not met',
    background: 'Pure white background',
    backgroundRule: 'Amazon requires RGB 255, 255, 255',
    fill: 'Product fills {{fill}}',
    fillRule: 'Amazon requires at least {{minFill}}',
    size: '{{widthPx, number}} × {{heightPx, number}} px',
    sizeRule: 'Zoom needs at least {{minSidePx, number}} px',
  },
  warnings: {
    uncertainMask:
      'We weren’t sure where the product ends. Check its edges, or retake it on a plain background.',
    productCropped: 'The product touches the edge of the photo. Amazon wants to see all of it.',
    lowResolution:
      'The product is too small in the photo for a sharp 1,000 px image. Retake it from closer.',
  },
  unusable: 'We need another photo',
  retake: 'New photo',
  gallery: {
    save: 'Save to gallery',
    saveAll: 'Save all {{count}} images',
    saved_one: 'Saved to your gallery',
    saved_other: '{{count}} images saved to your gallery',
    deniedTitle: 'Gallery access is off',
    denied:
      'Shelfgrade needs permission to add images to your gallery. It can’t see the photos that are there.',
  },
  expiry: 'We keep these images for {{count}} days (until {{date}}).',
  errors: {
    photoUnreadable: 'That file is damaged or isn’t a photo. Choose another one.',
    photoTooLarge: 'That photo is larger than {{limit}} KB. Crop it or choose another one.',
    photoTooManyPixels: 'That photo has more than {{limit}} megapixels. Choose a smaller one.',
    photoTooSmall:
      'That photo is only {{sidePx, number}} px long, too small for a sharp {{limit, number}} px image. Use the original or take a new one.',
    photoWithoutProduct:
      'We couldn’t find a product in that photo. Take it again on a plain background.',
    dailyPhotoLimitReached:
      'You’ve reached today’s limit of {{limit}} photos. It resets at midnight UTC.',
    cameraUnavailable: 'The camera couldn’t be opened. Choose a photo from your gallery instead.',
    gallerySaveFailed: 'The image couldn’t be saved. Check that your phone has free storage.',
  },
};
