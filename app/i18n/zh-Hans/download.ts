import type {download as english} from '../en/download';

export const download: typeof english = {
  start: '开始下载',
  retryFailed: '重试失败部分',
  keepZoom: '保留到 {{zoom}} 级',
  extent:
    '{{minZoom}}–{{maxZoom}} 级 · {{tileCount, number}} 个图块 · {{size}}',
  estimate: '约 {{size}}',
  progress: '{{doneCount, number}} / {{tileCount, number}} 个图块',
  progressLabel: '下载进度',
  checking: '正在检查已保存的地图…',
  stale: '已保存的地图有部分丢失或损坏，重新下载完成前不能离线使用。',
  offline: '没有网络。请联网后下载。',
  paused: '没有网络。恢复联网后将继续下载。',
  noImagery: '此版本未配置卫星影像，没有可下载的地图。',
  imageryEnds: '此处的完整影像最高只到 {{zoom}} 级。您可以把地图保留到这一级。',
  startFailed: '无法开始下载。手机存储空间可能已满，请清理后重试。',
  failure: {
    tiles_one: '缺少 {{count, number}} 个图块，地图不完整。',
    tiles_other: '缺少 {{count, number}} 个图块，地图不完整。',
    diskFull: '手机存储空间已满，下载已停止。请清理后重试。',
    storage: '地图未能保存到本机，请重试。',
  },
  badge: {
    stored: '已离线保存',
    notStored: '未离线保存',
  },
  status: {
    ready: '离线可用',
    partial: '部分离线',
    none: '无离线地图',
    retry: '失败 · 请重试',
    retryPartial: '部分离线 · 请重试',
    checking: '检查中…',
    downloading: '下载中 {{percent}}%',
    paused: '已暂停 {{percent}}%',
    failed: '下载未完成',
  },
  area: {
    center: '中心 {{position}}',
    tooLarge: '请放大地图。每次最多下载 {{max, number}} 张瓦片。',
    complete: '此区域已保存，最高 {{zoom}} 级。',
    previousComplete: '上一次下载已完成。',
  },
  claim: {
    title: '矿区详图',
    only: '仅下载矿区',
    zoomLowered:
      '矿区较大，地图只下载到 {{zoom}} 级。如需更清晰的影像，请在“地图”中分区域下载。',
  },
  route: {
    title: {
      unplanned: '沿途地图',
      driving: '沿途地图（沿道路）',
      straight: '沿途地图（沿直线）',
    },
    description: '从当前位置出发，两侧各 {{distance}}',
    again: '从当前位置下载沿途地图',
    finding: '正在规划路线…',
    straight: '此地图沿直线而非道路下载，实际道路可能超出其范围。',
    roadEnds: '已知道路在距矿区 {{distance}}处结束，其余部分沿直线下载。',
    tooLong: '从这里出发的路程太长，无法一次下载。请靠近后再下载沿途地图。',
  },
  consent: {
    message:
      '为查找道路，您的位置和矿区中心将发送到路线服务器 {{host}}。使用直线则不会向其发送任何数据。',
    allow: '发送并查找道路',
    decline: '使用直线',
  },
  origin: {
    searching: '正在等待 GPS。沿途地图从您的位置开始。',
    denied: '未允许界桩使用位置，无法下载沿途地图。',
    unavailable: '手机定位已关闭，无法下载沿途地图。请先打开定位。',
    coarse: '当前位置误差太大。请允许使用精确位置，或到开阔处等待。',
    allow: '允许定位',
  },
  readiness: {
    ready: '矿区和沿途地图均已保存到本机。',
    offRoute: '矿区已保存，但已保存的路线不经过您现在的位置。',
    claimOnly: '矿区已保存，沿途地图尚未保存。',
    routeOnly: '沿途地图已保存，矿区尚未保存。',
  },
  storage: {
    title: '离线地图',
    used: '占用空间',
    measuring: '正在计算…',
    unknown: '无法计算',
    clear: '清除离线地图',
    clearTitle: '清除所有离线地图？',
    clearMessage:
      '将删除本机上的所有离线地图，所有矿权都不再离线可用。矿权数据会保留。',
  },
};
