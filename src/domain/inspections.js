export const INSPECTION_RESULTS = ['pass', 'fail', 'na'];

/** The checklist in form order, with the fault category that a failure of each item suggests. */
export const FAULT_CATEGORIES_BY_ITEM = {
  lensClean: 'dim',
  noDamage: 'damaged',
  lampLit: 'lamp_out',
  fixingSecure: 'loose',
};

export const INSPECTION_ITEMS = Object.keys(FAULT_CATEGORIES_BY_ITEM);
