import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  language: '语言',
  units: '单位',
  metric: '公制',
  imperial: '英制',
  app: '应用',
  reader: {
    title: '照片识别',
    onDevice: '在本机识别',
    onServer: '使用自己的服务器',
    intro:
      '界桩在本机识别照片，无需信号。如果您有自己的 AI 视觉服务器，也可以改用它。',
    useServer: '使用我自己的服务器',
    server: '兼容 OpenAI 接口的服务器',
    url: '地址',
    model: '模型',
    apiKey: '密钥（如服务器需要）',
    apiKeyNote: '密钥保存在手机的钥匙串中。',
    urlInvalid: '请输入以 http:// 或 https:// 开头的完整地址。',
    urlInsecure:
      '互联网上的服务器请使用 https://。http:// 仅可用于您自己的局域网。',
    modelMissing: '请输入模型名称。',
    disclosure: '您的照片将发送到 {{url}}。',
    disclosureWithoutUrl: '您的照片将发送到下面填写的地址。',
    test: '测试',
    testPassed: '服务器正确识别了测试图片。',
    testMisread: '服务器有响应，但未能正确识别测试图片。请确认该模型支持图像。',
  },
  unsaved: {
    title: '不保存就离开？',
    message: '此页面上的更改尚未保存。',
    discard: '离开',
  },
  about: {
    title: '关于',
    summary: '版本、隐私与许可',
    version: '版本 {{version}}',
    privacy: '隐私',
    privacyPromise:
      '您的照片和坐标只保存在本机或您自己的云端：手机备份，以及开启同步后您指定的文件夹。无需账号，没有广告，也不出售任何数据。',
    privacyRequests:
      '影像提供方能看到您加载了哪些地图区域。只有经您同意，路线服务器才会收到路线的起点和终点，识别服务器才会收到您的照片。',
    licences: '开源许可',
  },
};
