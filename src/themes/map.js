/** The map is dark in both themes, because yellow and cyan dots lack contrast on a light ground. */
export const mapColors = {
  ground: '#0E1A24',
  backdrop: 'rgba(14, 26, 36, 0.6)',
  apron: '#1C2A36',
  taxiway: '#263644',
  runway: '#33465A',
  runwayEdge: '#5A6E82',
  runwayMarking: '#7D8B99',
  outline: '#3B4B5B',
  text: '#FFFFFF',
  secondaryText: '#CBD5E1',
  controlOutline: '#2F6EA6',
  ring: '#FFFFFF',
  excludedDot: '#4B5F73',
  ownPosition: '#1A73E8',
  warningRing: '#FF4D4F',
  /** Dot colour by view name and category. */
  dots: {
    faults: { open: '#FF4D4F', in_progress: '#FFA940', none: '#34D17B' },
    torque: { due: '#22D3EE', torqued: '#FFE14D', never: '#8B95A1' },
    inspection: { overdue: '#F759AB', due_soon: '#F5F5F5', current: '#4C8DFF' },
  },
};
