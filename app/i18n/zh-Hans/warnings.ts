import type {warnings as englishWarnings} from '../en/warnings';

export const warnings: typeof englishWarnings = {
  unparsed: {
    missing: '拐点 {{row}} 缺少一个数值。请对照文件补上。',
    notation:
      '拐点 {{row}} 无法识别。请对照文件重新输入；如果这一行不是拐点，请删除。',
    subdivision:
      '拐点 {{row}} 的分或秒有误，分和秒都必须小于 60。请对照文件核对。',
    range: '拐点 {{row}} 的数值过大或过小，不是有效位置。请对照文件核对。',
    conflict:
      '拐点 {{row}} 的方位字母或正负号互相矛盾。请给一个数值标 N 或 S，另一个标 E 或 W。',
  },
  doubt: {
    row: '拐点 {{row}} 看不太清。请对照文件逐位核对。',
    zone: 'UTM 带号看不太清。请查看文件，并从列表中选择。',
    datum: '坐标系名称看不太清。请对照文件核对。',
    heading: '表头看不太清。请对照文件核对南北纬和东西经。',
  },
  blurred: '照片模糊，数字可能有误。请重拍，或逐个核对拐点。',
  outlier: '拐点 {{row}} 距其他拐点 {{distance}}。请核对它的数字和方位。',
  largeClaim:
    '这个矿区很大：有拐点距其余拐点达 {{distance}}。请确认与文件一致。',
  mismatch:
    '拐点 {{row}} 在文件上有两种写法，位置相差 {{distance}}。请核实哪一个正确。',
  crossing:
    '边界在拐点 {{row}} 和拐点 {{otherRow}} 之后的两条边上交叉。请核对这些拐点，或重新排列拐点顺序。',
  duplicate:
    '拐点 {{row}} 与拐点 {{otherRow}} 位置相同。请核对，或删除其中一个。',
  area: '拐点围成的面积是 {{area}}，但文件上写的是 {{statedArea}}。请检查是否有数字错误或漏掉拐点。',
  gap: '拐点 {{row}} 之前缺少拐点 {{missingRow}}。如果文件上有，请补上。',
  count:
    '文件写明有 {{statedCount}} 个拐点，但列表中只有 {{rowCount}} 个。请补上缺少的拐点。',
  repeatedLabel: '有两个拐点的编号都是 {{row}}。请确认它们都属于这个矿区。',
  stray: '点 {{row}} 没有和其他拐点列在一起。如果它不是拐点，请删除。',
  datum:
    '文件使用 {{datum}} 坐标系，在这里无法转换，拐点可能偏差数百米。请索取 WGS84 坐标。',
  ambiguousDatum:
    '文件提到了不止一个坐标系，现按 {{datum}} 处理。如果拐点是 WGS84 坐标，请撤销坐标系修正。',
  grid: '这些数值像是国家或地方格网坐标，不是 UTM，无法可靠定位。请索取经纬度或 UTM 坐标。',
  region: '文件提到{{country}}，但拐点落在别处。请核对两列的顺序、方位和带号。',
  sea: '拐点落在海上。请核对两列的顺序，并检查是否漏了负号、S 或 W。',
  axisOrder:
    '无法确定两列的先后顺序。请查看地图；如果矿区位置不对，请交换两列。',
  hemisphere: {
    lat: '无法确定拐点是北纬还是南纬。请查看地图，并给第一个拐点加上 N 或 S。',
    lng: '无法确定拐点是东经还是西经。请查看地图，并在经度后写上 E 或 W。',
  },
  rowHemisphere: {
    lat: '拐点 {{row}} 没有标明北纬或南纬。请对照文件加上 N 或 S。',
    lng: '拐点 {{row}} 没有标明东经或西经。请对照文件加上 E 或 W。',
  },
  notation:
    '这些数值已按十进制度读取，但也可能是连写的度分秒（102.1030 表示 102°10′30″）。请核对文件；如果是度分秒，请重新输入。',
  noArea: '拐点都在一条直线上，围不成面积。请核对，或保存为标记点。',
};
