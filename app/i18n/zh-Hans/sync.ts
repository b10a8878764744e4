import type {sync as english} from '../en/sync';

export const sync: typeof english = {
  title: '同步',
  switch: '云同步',
  introduction:
    '在您自己的云盘中选择一个文件夹。使用同一文件夹的手机将共享矿权。',
  directory: '文件夹',
  lastSync: '上次同步',
  never: '尚未同步',
  pending_one: '{{count, number}} 项更改等待同步',
  pending_other: '{{count, number}} 项更改等待同步',
  nothingPending: '没有等待同步的更改',
  syncNow: '立即同步',
  running: '正在同步…',
  offline: '没有网络。恢复联网后会继续同步。',
  failure: {
    readFailed:
      '无法访问文件夹。您的更改仍保存在本机，稍后会自动重试。如果文件夹已移动，请重新选择。',
    writeFailed:
      '无法写入文件夹。您的更改仍保存在本机。请确认云盘还有空间，且您有权编辑该文件夹。',
    localWriteFailed:
      '同步内容未能保存到本机。请清理存储空间，稍后会自动重试。',
  },
  skipped: {
    unavailable_one: '已跳过 {{count, number}} 个云盘尚未下载的文件：',
    unavailable_other: '已跳过 {{count, number}} 个云盘尚未下载的文件：',
    damaged_one:
      '已跳过 {{count, number}} 个不完整或已损坏的文件。如果一直如此，请将其从文件夹中删除：',
    damaged_other:
      '已跳过 {{count, number}} 个不完整或已损坏的文件。如果一直如此，请将其从文件夹中删除：',
    newerFormat_one:
      '已跳过 {{count, number}} 个来自更新版本界桩的文件，更新本应用后即可打开：',
    newerFormat_other:
      '已跳过 {{count, number}} 个来自更新版本界桩的文件，更新本应用后即可打开：',
    foreign_one: '已跳过 {{count, number}} 个非矿权文件：',
    foreign_other: '已跳过 {{count, number}} 个非矿权文件：',
  },
  conflict: {
    severalKept: {
      message:
        '“{{name}}”在多部手机上被修改，各个版本均已保留。请对比后删除不需要的版本。',
      open: '版本 {{number}}',
    },
    oneKept: {
      message:
        '“{{name}}”在多部手机上被修改，其中有版本已被删除。请检查保留下来的版本。',
      open: '打开',
    },
    dismiss: '知道了',
  },
};
