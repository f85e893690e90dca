import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import { PushRefused, TokenDead, type PushService } from './pushService';

// Expo's own message quotes the token, so only the code is kept.
function refusal({ details }: ExpoPushErrorReceipt): PushRefused {
  const code = details?.error ?? 'UnknownError';
  return code === 'DeviceNotRegistered' ? new TokenDead(code) : new PushRefused(code);
}

export function createExpoPush(options: { accessToken?: string; timeoutMs?: number }): PushService {
  const { accessToken, timeoutMs = 10_000 } = options;
  // The job queue already bounds requests. Under the SDK's own limit, a few hung ones would hold up all others.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });

  const inTime = <Reply>(request: Promise<Reply>): Promise<Reply> =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error(`Expo didn't answer in ${timeoutMs} ms`)), timeoutMs);
      request.then(resolve, reject).finally(() => clearTimeout(timer));
    });

  return {
    async send({ token, ...content }) {
      const [ticket] = await inTime(
        expo.sendPushNotificationsAsync([
          { to: token, ...content, channelId: 'default', sound: 'default', priority: 'high' },
        ]),
      );
      if (ticket!.status === 'error') throw refusal(ticket!);
      return ticket!.id;
    },
    async checkReceipt(ticket) {
      const receipt = (await inTime(expo.getPushNotificationReceiptsAsync([ticket])))[ticket];
      if (!receipt) throw new Error('Expo has no receipt for this push yet');
      if (receipt.status === 'error') throw refusal(receipt);
    },
  };
}
