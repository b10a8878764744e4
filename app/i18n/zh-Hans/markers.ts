import type {markers as english} from '../en/markers';

export const markers: typeof english = {
  search: '按名称搜索',
  scan: '扫描二维码',
  scanFromColleague: '扫描同事的二维码',
  capture: '拍摄坐标表',
  emptyTitle: '还没有矿权——请拍摄坐标表',
  emptyMessage: '拍下矿权文件上的拐点坐标，矿权就会列在这里。',
  noMatchTitle: '没有这个名称的矿权',
  noMatchMessage: '请检查输入，或只输入名称的一部分。',
  longPressHint: '长按矿权即可下载离线地图。',
  unreadableRecords_one:
    '有 {{count}} 条已保存的记录无法打开。记录仍保留在本机，更新应用后或可打开。',
  unreadableRecords_other:
    '有 {{count}} 条已保存的记录无法打开。记录仍保留在本机，更新应用后或可打开。',
};
