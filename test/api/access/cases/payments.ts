const deposit = (event) => ({ eventId: event.id, kind: 'deposit', amountCents: event.depositCents });

export default {
  'POST /payments': {
    allows: 'owner and providers',
    request({ event }) {
      return { body: { ...deposit(event), method: 'zelle', externalRef: 'JPM-1' } };
    },
  },
};
