import type {capture as english} from '../en/capture';

export const capture: typeof english = {
  title: '拍摄坐标表',
  tip: '请把文件放平，拍下整页。表头和表格周围的文字有助于确定拐点位置。',
  takePhoto: '拍照',
  opening: '正在打开…',
  pickImage: '从相册选择',
  pickPdf: '打开 PDF',
  type: '手动输入坐标',
  paste: {
    title: '粘贴表格',
    label: '表格文字',
    placeholder: '从消息或电子表格中粘贴，如有表头请一并粘贴。',
    submit: '识别文字',
    noCoordinates:
      '这段文字中没有找到新的坐标。每个拐点都需要纬度和经度，或 UTM 东坐标和北坐标。',
    textTooLarge: '文字超过 2 MB。请只粘贴表格部分。',
    tooManyCorners: '一个矿权最多 10,000 个拐点。请拆分表格。',
  },
  pdf: {
    title: '选择页面',
    hint: '请选择有坐标表的页面，以及写有国家、带号或坐标系的页面。',
    page: '第 {{number}} 页',
    read_zero: '识别所选页面',
    read_one: '识别 {{count}} 页',
    read_other: '识别 {{count}} 页',
  },
  problems: {
    cameraDenied:
      '界桩没有相机权限。请在手机设置中允许，或在下方选择照片或 PDF。',
    emptyFile: '文件是空的。请重新下载，或请对方重发。',
    fileTooLarge:
      '文件超过 100 MB。请使用较小的文件，或直接拍摄有坐标表的那一页。',
    imageTooLarge: '图片超过 1.2 亿像素，无法安全打开。请调低分辨率后重拍。',
    damagedFile: '文件已损坏，或不是照片或 PDF。请换一份再试。',
    passwordProtected: '此 PDF 有密码。请另存一份没有密码的，或对坐标表截图。',
    importFailed: '未能导入页面。请确认手机还有存储空间，然后重试。',
  },
  readFailures: {
    offline: '没有网络。照片已保留，恢复联网后会交给您的服务器识别。',
    cancelled: '已取消识别。照片已保留。',
    timeout: '识别超过 30 秒，已停止。',
    interrupted:
      '识别此页时应用两次被关闭。请关闭其他应用后重试，或手动输入坐标。',
    readerFailed: '未能识别照片。请重试，或手动输入坐标。',
    tooManyCorners: '加上此页后拐点将超过 10,000 个。',
    unreachable:
      '无法连接您的服务器。请检查地址和网络。iPhone 还需允许访问本地网络。',
    unauthorized: '服务器不接受此密钥。请在“设置 › 照片识别”中检查。',
    rateLimited: '您的服务器暂时繁忙。',
    serverError: '您的服务器出错了。',
    badRequest: '服务器拒绝了请求。请在“设置 › 照片识别”中检查地址和模型。',
    refused: '服务器上的模型拒绝识别这张图片。',
    truncated: '服务器的回答不完整，因此未被采用。请把表格分成几部分拍摄。',
    malformed: '无法理解服务器的回答。',
  },
  drafts: {
    title: '草稿',
    status: {
      queued: '等待识别',
      reading: '正在识别…',
      read: '尚未保存',
      failed: '未能识别',
    },
    delete: '删除草稿',
    deleteTitle: '删除此草稿？',
    deleteMessage: '草稿中的照片和未保存的坐标将被删除。已保存的矿权不受影响。',
  },
};
