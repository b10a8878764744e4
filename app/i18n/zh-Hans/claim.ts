import type {claim as english} from '../en/claim';

export const claim: typeof english = {
  area: '面积',
  perimeter: '周长',
  points: {
    polygon: '拐点',
    markers: '标记点',
  },
  pointList: {
    polygon: '拐点坐标（WGS84）',
    markers: '标记点坐标（WGS84）',
  },
  showOnMap: '在地图上查看',
  download: '下载离线地图',
  editPoints: '编辑坐标点',
  rename: '重命名',
  notes: '备注',
  notesPlaceholder: '许可证号、进场路线、联系人…',
  notesFull: '备注已满，无法再添加文字。',
  notesNotSaved: '备注未能保存。请清理手机存储空间后重试。',
  sourcePhoto_one: '原始照片',
  sourcePhoto_other: '原始照片',
  openPage: '打开第 {{number}} 页',
  savedWithWarning: '保存时有警告',
  deleteTitle: '删除此矿权？',
  deleteMessage:
    '将删除“{{name}}”及其照片和离线地图。如果使用同步，其他手机上也会一并删除。此操作无法撤销。',
  deleted: '矿权已删除',
};
