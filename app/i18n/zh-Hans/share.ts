import type {share as english} from '../en/share';

export const share: typeof english = {
  shareQr: '二维码分享',
  exportKml: '导出 KML',
  exportGpx: '导出 GPX',
  exportFailed: '文件未能分享。请确认手机还有存储空间，然后重试。',
  qrCode: '矿权二维码',
  codeNumber: '第 {{number}} 张，共 {{total}} 张',
  previousCode: '上一张',
  nextCode: '下一张',
  instructions: '在另一部手机上打开界桩的“标记”页，点按二维码按钮。无需信号。',
  qrContents:
    '二维码只包含名称和坐标点，坐标点从 1 开始编号。点号、备注和照片不会传送。',
  scan: {
    action: '扫码',
    instructions:
      '在另一部手机上打开矿权，点按“二维码分享”，再将本机相机对准二维码。',
    progress: '已扫 {{scanned}} 张，共 {{total}} 张',
    nextCode: '请扫描另一部手机上的第 {{number}} 张二维码。',
    restart: '重新开始',
    deniedTitle: '扫码需要使用相机',
    deniedMessage: '请在手机设置中允许界桩使用相机，然后返回。',
    cameraFailed: '相机无法使用。请关闭其他正在使用相机的应用，然后重试。',
    failure: {
      foreign: '这不是界桩的矿权二维码。',
      damaged:
        '二维码已损坏，未导入任何内容。请在另一部手机上重新打开“二维码分享”后再扫。',
      newerFormat: '此二维码来自更新版本的界桩。请更新本应用后再扫。',
      otherClaim: '此二维码属于另一个矿权。请先扫完当前矿权，或重新开始。',
    },
  },
  import: {
    title: '导入矿权',
    confirm: '导入',
    confirmAnyway: '仍然导入',
    done: '矿权已导入',
    openSaved: '打开已有矿权',
    duplicate: {
      points: '本机已有这些坐标点，名称为“{{name}}”。',
      name: '本机另有一个不同的矿权也叫“{{name}}”。导入后两者都会保留。',
    },
    moreWarnings_one: '另有 {{count, number}} 条警告',
    moreWarnings_other: '另有 {{count, number}} 条警告',
  },
};
