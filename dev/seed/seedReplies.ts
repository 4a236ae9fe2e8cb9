import { buyerReplyContract } from '@shelfgrade/core/replies';
import { SAMPLE_BUYER_MESSAGES } from './buyerMessages';
import type { DevUser } from './devUser';

export async function seedReplies(user: DevUser): Promise<void> {
  for (const { texts, ...options } of SAMPLE_BUYER_MESSAGES) {
    const { job } = await user.completeJob(buyerReplyContract, {
      ...options,
      message: texts[options.language],
    });
    await user.api.markJobSeen({ jobId: job.id });
  }
  await user.api.saveReplySignature({ signature: 'Mara Lindt' });
  await user.api.saveReplyTemplate({
    id: 'new-lid',
    name: 'New lid',
    language: 'en',
    intent: 'damagedOrDefective',
    text: 'Hello,\n\nWe are sorry that the lid leaks. A new lid and seal will leave us on [dispatch date], at no cost to you.\n\nKind regards',
  });
}
