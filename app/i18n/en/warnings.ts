export const warnings = {
  unparsed: {
    missing: 'Corner {{row}} is missing a value. Type it in from the paper.',
    notation:
      'Corner {{row}} could not be read. Retype it from the paper, or delete the row if it is not a corner.',
    subdivision:
      'Corner {{row}} has minutes or seconds that cannot be right. Both must be under 60. Check them against the paper.',
    range:
      'Corner {{row}} has a number too big or too small to be a position. Check it against the paper.',
    conflict:
      'Corner {{row}} has letters or signs that disagree. Give one value N or S, and the other E or W.',
  },
  doubt: {
    row: 'Corner {{row}} was hard to read. Check each digit against the paper.',
    zone: 'The UTM zone was hard to read. Check it on the paper and pick it from the list.',
    datum:
      'The name of the map datum was hard to read. Take the photo again, or revert the datum fix if the paper names another datum.',
    heading:
      'The column headings were hard to read. Check the map. If the claim is in the wrong place, add N, S, E or W to the values, or take the photo again.',
  },
  blurred:
    'The photo is blurred, so digits may be wrong. Take it again, or check every corner.',
  outlier:
    'Corner {{row}} is {{distance}} from the others. Check its digits and its N, S, E or W.',
  largeClaim:
    'This claim is very large: corners lie up to {{distance}} from the rest. Check that this matches the paper.',
  mismatch:
    'Corner {{row}} is printed in two ways that are {{distance}} apart. Check which one is right.',
  crossing:
    'The boundary crosses itself, on the sides after corners {{row}} and {{otherRow}}. Check those corners, or put the corners in order.',
  duplicate:
    'Corner {{row}} is on the same spot as corner {{otherRow}}. Check both, or delete one.',
  area: 'The corners enclose {{area}}, but the paper says {{statedArea}}. Look for a wrong digit or a missing corner.',
  gap: 'Corner {{missingRow}} is missing before corner {{row}}. Add it if it is on the paper.',
  count:
    'The paper speaks of {{statedCount}} corners, but the list has {{rowCount}}. Add the missing ones.',
  incomplete:
    'The paper describes more of the boundary than these corners. Add the next page, or type the missing corners.',
  repeatedLabel:
    'Two corners are called {{row}}. Check that both belong to this claim.',
  stray:
    'Point {{row}} may not be one of the corners. Check the paper, and delete it if it is not.',
  datum:
    'The paper uses the {{datum}} datum, which cannot be converted here. Corners may be hundreds of metres off. Ask for WGS84 coordinates.',
  ambiguousDatum:
    'The paper names more than one datum. The corners were taken as {{datum}}. If they are WGS84, revert the datum fix.',
  grads:
    'The paper seems to give its angles in grades (400 to a circle), but they were read as degrees. If so, retype each value multiplied by 0.9.',
  grid: 'These numbers look like a national or local grid, not UTM, so they cannot be placed safely. Ask for latitude and longitude, or UTM.',
  region:
    'The paper names {{country}}, but the corners land somewhere else. Check the column order, the N, S, E or W, and any zone.',
  sea: 'The corners land in the sea. Check the column order, and whether a minus, S or W is missing.',
  axisOrder:
    'It is not clear which column is which. Check the map, and swap the columns if the claim is in the wrong place.',
  hemisphere: {
    lat: 'It is not clear whether the corners are north or south of the equator. Check the map, and add N or S to the first corner.',
    lng: 'It is not clear whether the corners are east or west. Check the map, and add E or W to the first corner.',
  },
  rowHemisphere: {
    lat: 'Corner {{row}} has no N or S. Add it from the paper.',
    lng: 'Corner {{row}} has no E or W. Add it from the paper.',
  },
  notation:
    'These numbers were read as decimal degrees, but may be degrees, minutes and seconds run together (102.1030 for 102°10′30″). Check the paper, and retype them if so.',
  noArea:
    'The corners lie on one line and enclose no ground. Check them, or save them as markers.',
};
