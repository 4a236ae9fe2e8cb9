import type { TemplateParts } from './templateParts';

export const ENGLISH_TEMPLATE_PARTS: TemplateParts = {
  greetings: { friendly: 'Hello,', formal: 'Dear customer,', brief: 'Hello,' },
  thanks: 'Thank you for your message.',
  getThanksForOrder: (orderId) => `Thank you for your message about order ${orderId}.`,
  acknowledgements: {
    deliveryStatus: 'We are sorry that you are still waiting for your parcel.',
    damagedOrDefective: 'We are sorry that your item is not in the condition it should be.',
    wrongOrMissingItem: 'We are sorry that your delivery did not match what you ordered.',
    returnOrRefund: 'We are sorry that the item was not right for you.',
    cancellation: 'We have received your request to cancel.',
    invoice: 'We are glad to help with your invoice.',
    productQuestion: 'We are glad to answer your question.',
    safetyIncident:
      'We are very sorry to hear what happened, and we take it seriously. Please stop using the product now and keep it somewhere safe, away from children. If anyone is hurt or unwell, please seek medical advice straight away.',
    other: 'We are glad to help.',
  },
  resolutions: {
    shareTracking:
      'Your parcel is with [carrier] under tracking number [tracking number] and is expected on [delivery date]. You can follow it under Your Orders in your Amazon account.',
    traceParcel:
      'We will ask the carrier to trace your parcel and will write to you here by [date] with what we find.',
    replacement:
      'We will send you a replacement at no cost to you. It will leave us on [dispatch date].',
    refund:
      'We will refund you in full to your original payment method. Amazon will confirm it as soon as it has been processed.',
    partialRefund:
      'If you would like to keep the item, we can refund [amount] to your original payment method. Please let us know whether that suits you. Your statutory rights are not affected.',
    acceptReturn:
      'You are welcome to return it. Open Your Orders in your Amazon account, choose the item and follow the steps for a return. We will refund you once it is on its way back to us.',
    confirmCancellation:
      'We will cancel your order, so it will not be sent and you will not pay for it. Amazon will confirm the cancellation.',
    alreadyShipped:
      'Your order has already been dispatched, so we can no longer stop it. You can refuse the delivery or return it through Your Orders in your Amazon account, and we will then refund you.',
    sendInvoice:
      'You will find your invoice attached to this message. If any detail needs correcting, please let us know.',
    answer: '[your answer]',
    askForDetails: 'Could you tell us a little more, so that we can give you the right answer?',
  },
  resolutionsByIntent: {
    damagedOrDefective: {
      askForDetails:
        'Could you reply with a photo of the problem and tell us when you first noticed it? That will help us find the right solution quickly.',
    },
    wrongOrMissingItem: {
      replacement:
        'We will send what you should have received, at no cost to you. It will leave us on [dispatch date].',
      askForDetails:
        'Could you reply with a photo of what arrived, including the label on the packaging? That will help us put it right quickly.',
    },
    returnOrRefund: {
      askForDetails:
        'Could you tell us which item this concerns, and whether you have already sent it back?',
    },
    invoice: {
      askForDetails:
        'Please send us the name and billing address that it should show and, for a business, your VAT number.',
    },
    safetyIncident: {
      askForDetails:
        'When you are able to, please tell us what happened and when, and send photos of the product and its batch or serial number, so that we can investigate.',
    },
  },
  closings: {
    friendly: 'If there is anything else we can do, just reply here.\n\nBest wishes',
    formal: 'Please reply to this message if you have any further questions.\n\nKind regards',
    brief: 'Kind regards',
  },
};
