import type {map as english} from '../en/map';

export const map: typeof english = {
  tilt: '3D 视图',
  download: '下载此区域',
  followUser: '跟随我的位置',
  fixedTrack: '锁定行进方向',
  noConnection: '无网络，仅显示离线地图',
  northUp: '恢复正北朝上',
  gps: {
    searching: '正在定位…',
    accuracy: 'GPS ±{{distance}}',
    stale: '位置已过时（{{time}}）',
    denied: '未允许定位',
    unavailable: '定位已关闭',
  },
  cannotFollow: {
    denied: '请允许界桩使用精确位置，才能显示您在哪里。',
    unavailable: '请打开手机定位，才能显示您在哪里。',
  },
  ruler: {
    title: '测距',
    total: '总长 {{distance}}',
    segment: '点 {{from}} 至点 {{to}}',
    clear: '清除',
    hint: '点按地图添加测量点。',
  },
};
