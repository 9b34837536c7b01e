def test_canceled_page_links_to_quote_form(client, management_url, business):
    cancel_url = management_url.replace("?", "/cancel?")

    response = client.post(cancel_url, follow_redirects=True)

    assert f'href="/f/{business.slug}"' in response.text
