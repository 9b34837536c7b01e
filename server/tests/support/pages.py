"""Parses HTML responses."""

from bs4 import BeautifulSoup


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def list_alerts(response):
    return [alert.text for alert in parse_page(response).select("[role=alert]")]


def get_input_value(response, name):
    return parse_page(response).find("input", attrs={"name": name})["value"]


def select_elements(response, selector):
    return parse_page(response).select(selector)


def list_texts(response, selector):
    return [" ".join(element.text.split()) for element in select_elements(response, selector)]


def get_text(response, selector):
    [text] = list_texts(response, selector)
    return text
