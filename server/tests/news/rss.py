def render_item(title="공공임대 공급 확대", link="https://press.test/view?id=1", **elements):
    children = {"title": title, "link": link} | elements
    content = "".join(f"<{name}><![CDATA[{text}]]></{name}>" for name, text in children.items())
    return f"<item>{content}</item>"


def render_feed(*items, encoding="utf-8"):
    declaration = f'<?xml version="1.0" encoding="{encoding}"?>'
    channel = f"<channel><title>보도자료</title>{''.join(items)}</channel>"
    return f'{declaration}<rss version="2.0">{channel}</rss>'.encode(encoding)
