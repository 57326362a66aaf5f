import { installNativeModule, nativeEvent } from './support/nativeModules';

const native = installNativeModule('NativeBilling', { onPurchasesChanged: nativeEvent() });
const { storeBilling } = require('../../src/services/platform/storeBilling');

const offer = (productId, price, trialPeriod = '', offerToken = '') => ({
  productId,
  price,
  trialPeriod,
  offerToken,
});
const held = (productId, more) => ({
  productId,
  token: `${productId}-token`,
  state: 'purchased',
  finished: true,
  ...more,
});
const rejection = (code) => Object.assign(new Error('from the store'), { code });

let purchases;

beforeEach(() => {
  purchases = [];
  Object.assign(native, {
    // Google Play lists a subscription once for its base plan and once for each offer.
    getOffers: jest.fn(async () => [
      offer('pro_yearly', '29,99 €', '', 'base'),
      offer('pro_yearly', '29,99 €', 'P1W', 'trial'),
      offer('pro_monthly', '4,99 €', '', 'month'),
      offer('pro_lifetime', '79,99 €'),
    ]),
    buy: jest.fn(async (productId) => {
      purchases = [held(productId, { finished: false })];
      return true;
    }),
    getPurchases: async () => purchases,
    finish: jest.fn(async () => {}),
    sync: jest.fn(async () => {}),
    watch: jest.fn(),
  });
});

test("plans carry the store's own prices and trial", async () => {
  expect(await storeBilling.getPlans()).toEqual([
    { plan: 'monthly', price: '4,99 €', trialDays: 0 },
    { plan: 'yearly', price: '29,99 €', trialDays: 7 },
    { plan: 'lifetime', price: '79,99 €', trialDays: 0 },
  ]);
});

test('yearly takes the trial offer, replaces monthly, and is acknowledged', async () => {
  purchases = [held('pro_monthly')];
  const { plan, trialEnds } = await storeBilling.purchase('yearly');
  expect(native.buy).toHaveBeenCalledWith('pro_yearly', 'trial', 'pro_monthly-token');
  expect(native.finish.mock.calls).toEqual([['pro_yearly-token']]);
  expect(plan).toBe('yearly');
  expect((Date.parse(trialEnds) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);
});

test('lifetime replaces no subscription', async () => {
  purchases = [held('pro_monthly')];
  await storeBilling.purchase('lifetime');
  expect(native.buy).toHaveBeenCalledWith('pro_lifetime', '', '');
});

test.each(['pending', 'suspended', 'unverified'])(
  'a %s purchase is neither granted nor acknowledged',
  async (state) => {
    purchases = [held('pro_monthly', { state, finished: false })];
    expect(await storeBilling.owned()).toEqual([]);
    expect(native.finish).not.toHaveBeenCalled();
  },
);

test('a failed acknowledgement still grants, and the next query tries again', async () => {
  purchases = [held('pro_lifetime', { finished: false })];
  native.finish.mockRejectedValueOnce(rejection('offline'));
  expect(await storeBilling.owned()).toEqual([{ plan: 'lifetime' }]);
  await storeBilling.owned();
  expect(native.finish).toHaveBeenCalledTimes(2);
});

test('offline, an empty cache is not taken for a lapse, and a full one is believed', async () => {
  native.getOffers.mockRejectedValue(rejection('offline'));
  await expect(storeBilling.owned()).rejects.toThrow('could not be reached');
  purchases = [held('pro_yearly', { trialEndsMs: Date.UTC(2027, 2, 8) })];
  expect(await storeBilling.owned()).toEqual([
    { plan: 'yearly', trialEnds: '2027-03-08T00:00:00.000Z' },
  ]);
});

test('pending, cancelled, refused and already owned each have their own result', async () => {
  const buy = () => storeBilling.purchase('lifetime');
  native.buy.mockResolvedValueOnce(false);
  expect(await buy()).toBe('pending');
  native.buy.mockRejectedValueOnce(rejection('cancelled'));
  expect(await buy()).toBe('cancelled');
  native.buy.mockRejectedValueOnce(rejection('refused'));
  await expect(buy()).rejects.toThrow('refused');
  purchases = [held('pro_lifetime')];
  native.buy.mockRejectedValueOnce(rejection('owned'));
  expect(await buy()).toEqual({ plan: 'lifetime' });
});

test('only Restore may ask for a sign-in, and backing out of it is no answer', async () => {
  await storeBilling.owned();
  expect(native.sync).not.toHaveBeenCalled();
  native.sync.mockRejectedValueOnce(rejection('cancelled'));
  expect(await storeBilling.restore()).toBe('cancelled');
});

test("in a release build, the store's events and each return to the app update Pro", async () => {
  jest.replaceProperty(global, '__DEV__', false);
  const { AppState } = require('react-native');
  const store = require('../../src/redux/store').createStore();
  const planSoon = async () => {
    await new Promise(setImmediate);
    return store.getState().entitlement.plan;
  };
  require('../../src/redux/startPro').startPro(store);
  expect(await planSoon()).toBe('none');

  purchases = [held('pro_monthly')];
  native.onPurchasesChanged.emit();
  expect(await planSoon()).toBe('monthly');

  purchases = [];
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(await planSoon()).toBe('none');
});
