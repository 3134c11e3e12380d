// The test renderer has no native handles, and the sheet warns about a scroll view without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The real library, from the entry that Metro uses. In the CommonJS build that Jest would resolve,
// worklets capture all of react-native's exports, and reading those throws.
module.exports = jest.requireActual('@gorhom/bottom-sheet/src');
