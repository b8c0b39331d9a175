/** The stops at which simulated cards take a bus. Their ids and names are invented. */
export const BUS_STOPS = [
  { stop: '115-0071234', name: '은행나무사거리' },
  { stop: '115-0075678', name: '한빛시장' },
  { stop: '120-0079001', name: '달빛마을입구' },
  { stop: '120-0079002', name: '나루공원앞' },
];
