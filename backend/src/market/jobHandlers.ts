import { marketCheckContract } from '@shelfgrade/core/market';
import { defineJobHandler, type JobHandler } from '../jobs/defineJobHandler';
import { runMarketCheck } from './runMarketCheck';

export const marketJobHandlers: JobHandler[] = [
  defineJobHandler(marketCheckContract, {
    getSubject: ({ text }) => text,
    run: async (context, input) => {
      const output = await runMarketCheck(context, input);
      return { output, subject: output.productName };
    },
  }),
];
