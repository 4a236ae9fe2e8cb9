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
  recent: {
    title: 'Recent results',
    failed: 'Failed',
    running: 'In progress',
    showMore: 'Show more',
  },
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
